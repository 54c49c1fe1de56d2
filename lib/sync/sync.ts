export const createSync = (_needs: object) => ({});
