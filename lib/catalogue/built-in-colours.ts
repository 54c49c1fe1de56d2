import { upperFirst } from 'es-toolkit';

import { getColourName } from '@/lib/genetics/colour-names';
import type { Genotype } from '@/lib/genetics/genotype';
import { expressColour } from '@/lib/genetics/phenotype';

import type { Variety } from './index';

/** A colour with the calculator's name for `genotype`. */
function defineColour(id: string, genotype: Genotype, aliases: string[] = [], germanName?: string): Variety {
  const { en, de } = getColourName(expressColour(genotype));
  return {
    id,
    en: upperFirst(en),
    de: germanName ?? upperFirst(de),
    aliases,
    genotype: { b: ['+'], ...genotype },
  };
}

/** The ids are stored in birds, so they never change. */
export const BUILT_IN_COLOURS: Variety[] = [
  defineColour('blue-bar', {}),
  defineColour('blue-barless', { C: ['c'] }, ['hohlig']),
  defineColour('blue-check', { C: ['C'] }, ['blue chequer']),
  defineColour('blue-t-check', { C: ['CT'] }, ['blue velvet', 'blue T-pattern']),
  defineColour('black', { S: ['S'] }),
  defineColour('silver-bar', { d: ['d'] }, ['silber']),
  defineColour('silver-barless', { d: ['d'], C: ['c'] }, ['silber']),
  defineColour('silver-check', { d: ['d'], C: ['C'] }, ['silver chequer']),
  defineColour('silver-t-check', { d: ['d'], C: ['CT'] }, ['silver velvet', 'silver T-pattern']),
  defineColour('dun', { d: ['d'], S: ['S'] }),

  defineColour('ash-red-bar', { b: ['BA'] }, ['mealy']),
  defineColour('ash-red-barless', { b: ['BA'], C: ['c'] }, ['barless mealy']),
  defineColour('ash-red-check', { b: ['BA'], C: ['C'] }, ['red chequer']),
  defineColour('ash-red-t-check', { b: ['BA'], C: ['CT'] }, ['dominantrot', 'red velvet', 'red T-pattern']),
  defineColour('spread-ash-red', { b: ['BA'], S: ['S'] }, ['lavender', 'barless mealy']),
  defineColour('ash-yellow-bar', { b: ['BA'], d: ['d'] }, ['cream']),
  defineColour('ash-yellow-barless', { b: ['BA'], d: ['d'], C: ['c'] }),
  defineColour('ash-yellow-check', { b: ['BA'], d: ['d'], C: ['C'] }, ['yellow chequer']),
  defineColour('ash-yellow-t-check', { b: ['BA'], d: ['d'], C: ['CT'] }, [
    'dominantgelb',
    'yellow velvet',
    'yellow T-pattern',
  ]),
  defineColour('spread-ash-yellow', { b: ['BA'], d: ['d'], S: ['S'] }),

  defineColour('brown-bar', { b: ['b'] }),
  defineColour('brown-barless', { b: ['b'], C: ['c'] }),
  defineColour('brown-check', { b: ['b'], C: ['C'] }, ['brown chequer']),
  defineColour('brown-t-check', { b: ['b'], C: ['CT'] }, ['brown velvet', 'brown T-pattern']),
  defineColour('spread-brown', { b: ['b'], S: ['S'] }),
  defineColour('khaki-bar', { b: ['b'], d: ['d'] }),
  defineColour('khaki-barless', { b: ['b'], d: ['d'], C: ['c'] }),
  defineColour('khaki-check', { b: ['b'], d: ['d'], C: ['C'] }, ['khaki chequer']),
  defineColour('khaki-t-check', { b: ['b'], d: ['d'], C: ['CT'] }, ['khaki velvet', 'khaki T-pattern']),
  defineColour('spread-khaki', { b: ['b'], d: ['d'], S: ['S'] }),

  // The plain German names belong to the ambiguous colours below, so that an import guesses no genes.
  defineColour('recessive-red', { e: ['e'] }, ['Rezessiv Rot'], 'Rot (rezessiv)'),
  defineColour('recessive-yellow', { d: ['d'], e: ['e'] }, ['Rezessiv Gelb'], 'Gelb (rezessiv)'),
  defineColour('recessive-white', { z: ['zwh'] }, ['Rezessiv Weiß'], 'Weiß (rezessiv)'),
  defineColour('gold', { d: ['dP'], e: ['e'] }),
  defineColour('albino', { al: ['al'] }),

  defineColour('almond', { St: ['St', '+'], C: ['CT'] }, ['almondfarbig', 'Stipper']),
  defineColour('black-sprinkle', { St: ['St', '+'], S: ['S'] }, ['Stipper']),
  defineColour('deroy', { St: ['St', '+'], e: ['e'] }),
  defineColour('qualmond-blue-bar', { St: ['StQ', '+'] }),
  defineColour('faded-blue-bar', { St: ['StF', '+'] }, ['kennfarbig']),
  defineColour('homozygous-faded', { St: ['StF', 'StF'] }, ['kennfarbig']),

  defineColour('andalusian', { S: ['S'], In: ['In', '+'] }),
  defineColour('indigo-bar', { In: ['In', '+'] }),
  defineColour('indigo-check', { C: ['C'], In: ['In', '+'] }),
  defineColour('lavender', { S: ['S'], my: ['my'] }, ['lavendel', 'silver']),
  defineColour('milky-blue-bar', { my: ['my'] }),
  defineColour('dominant-opal-bar', { Od: ['Od', '+'] }),
  defineColour('dominant-opal-check', { C: ['C'], Od: ['Od', '+'] }),
  defineColour('isabel', { e: ['e'], Od: ['Od', '+'] }),
  defineColour('recessive-opal-bar', { o: ['o'] }),
  defineColour('reduced-blue-bar', { r: ['r'] }),
  defineColour('rubella-blue-bar', { r: ['rru'] }),
  defineColour('ice-blue-bar', { Ic: ['Ic'] }, ['eisfarbig']),
  defineColour('smoky-blue-bar', { sy: ['sy'] }, ['slate']),
  defineColour('bronze-stencil-bar', { Ts1: ['Ts1'] }, ['bronzebindig']),
  defineColour('toy-stencil-bar', { Ts1: ['Ts1'], Ts2: ['Ts2'], ts3: ['ts3'] }, ['white bar']),
  defineColour('toy-stencil-check', { C: ['C'], Ts1: ['Ts1'], Ts2: ['Ts2'], ts3: ['ts3'] }, ['spangled']),
  defineColour('blue-grizzle', { G: ['G', '+'] }),
  defineColour('stork-marked', { G: ['G', 'G'] }),
  defineColour('black-tiger', { S: ['S'], G: ['GT', '+'] }, ['schwarzgetigert']),
  defineColour('blue-gazzi', { z: ['z'] }),
  defineColour('black-gazzi', { S: ['S'], z: ['z'] }),

  // Colours with several possible causes, or with genes that the table of loci lacks.
  { id: 'red', en: 'Red', de: 'Rot', genotype: {} },
  { id: 'yellow', en: 'Yellow', de: 'Gelb', genotype: {} },
  { id: 'white', en: 'White', de: 'Weiß', genotype: {} },
  { id: 'pied', en: 'Pied', de: 'Gescheckt', aliases: ['piebald', 'Schecke'], genotype: {} },
  { id: 'magpie-marked', en: 'Magpie-marked', de: 'Geelstert', genotype: {} },
  { id: 'monk-marked', en: 'Monk-marked', de: 'Gemöncht', genotype: {} },
  { id: 'kite', en: 'Kite', de: 'Kite', aliases: ['bronze'], genotype: {} },
];

/** The ids of the colours that an ambiguous one can stand for. The first supplies its swatch. */
export const AMBIGUOUS_COLOURS = new Map<string | undefined, readonly string[]>([
  ['red', ['recessive-red', 'ash-red-t-check']],
  ['yellow', ['recessive-yellow', 'ash-yellow-t-check']],
  ['white', ['recessive-white', 'albino']],
]);
