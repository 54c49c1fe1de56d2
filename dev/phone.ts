import type { Services } from '@/context/services';
import { phoneServices } from '@/services/phone';

export const devPhoneServices: Services = { ...phoneServices };
