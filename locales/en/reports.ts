export const reports = { title: 'Print' };
