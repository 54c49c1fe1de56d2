export const figures = { title: 'Season figures' };
