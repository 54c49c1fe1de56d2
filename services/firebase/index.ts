export const createConfiguredFirebase = () => ({});
