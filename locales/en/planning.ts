export const planning = { title: 'Plan the season' };
