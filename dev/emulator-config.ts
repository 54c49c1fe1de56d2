import config from '../test/firebase.json';

/** The `demo-` prefix keeps the Firebase CLI and SDKs away from every real project. */
export const DEMO_PROJECT_ID = 'demo-pedigeon';

export const EMULATORS = config.emulators;
