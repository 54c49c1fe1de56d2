export const shows = { title: 'Shows' };
