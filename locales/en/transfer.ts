export const transfer = { title: 'Export and backup' };
