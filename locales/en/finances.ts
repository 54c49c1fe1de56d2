export const finances = { title: 'Finances' };
