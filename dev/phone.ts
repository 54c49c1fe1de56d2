import type { Services } from '@/context/services';
import { phoneServices } from '@/services/phone';

import { media } from './media';

export const devPhoneServices: Services = { ...phoneServices, media };
