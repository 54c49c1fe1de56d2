export const configuredFirebase = () => ({});
