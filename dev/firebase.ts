export const emulatedFirebase = () => ({});
