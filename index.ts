import { registerRootComponent } from 'expo';

import { createApp } from '@/app/root';
import { createConfiguredFirebase } from '@/services/firebase';
import { phoneServices } from '@/services/phone';

// A store release hands in its `billing` and `media` here: see docs/release.md.
registerRootComponent(createApp({ ...phoneServices, ...createConfiguredFirebase() }));
