import type * as en from '../../en/guide/finances';

export const financesPages: typeof en.financesPages = {};
