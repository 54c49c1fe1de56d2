import { createApp } from '@/app/root';
import type { Services } from '@/context/services';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { billing } from './billing';
import { DevPanel } from './dev-panel';
import { createEmulatedFirebase } from './firebase';

// Each side is loaded only where it can run: some phone libraries throw in a browser, and the reverse.
/* eslint-disable @typescript-eslint/no-require-imports */
const device: Services =
  Platform.OS === 'web' ? require('./browser').browserServices : require('./phone').devPhoneServices;

registerRootComponent(
  createApp({
    ...device,
    ...createEmulatedFirebase(),
    billing,
    extraScreen: { title: 'Dev panel', Screen: DevPanel },
  }),
);
