export const movements = { title: 'Buyers and sellers' };
