import type { Variety } from './index';

/** The ids are stored in birds, so they never change. */
export const BUILT_IN_COLOURS: Variety[] = [
  { id: 'blue-bar', en: 'Blue bar', de: 'Blau mit schwarzen Binden', genotype: { b: ['+'], C: ['+'] } },
  { id: 'blue-check', en: 'Blue check', de: 'Blaugehämmert', genotype: { b: ['+'], C: ['C'] } },
  { id: 'silver-bar', en: 'Silver bar', de: 'Blaufahl mit dunklen Binden', genotype: { b: ['+'], d: ['d'] } },
  { id: 'ash-red-bar', en: 'Ash-red bar', de: 'Rotfahl mit Binden', genotype: { b: ['BA'], C: ['+'] } },
  { id: 'black', en: 'Black', de: 'Schwarz', genotype: { b: ['+'], S: ['S'] } },
];
