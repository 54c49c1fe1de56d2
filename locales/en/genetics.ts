export const genetics = { title: 'Genetics' };
