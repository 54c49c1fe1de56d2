import type * as en from '../../en/guide/photos';

export const photosPages: typeof en.photosPages = {};
