export const createEmulatedFirebase = () => ({});
