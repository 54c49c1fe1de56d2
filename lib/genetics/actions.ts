import { isEmptyObject } from 'es-toolkit';
import { z } from 'zod';

import { changed, existing, type Action } from '@/lib/loft/action';
import { genotypeSchema } from '@/lib/records';
import { Refusal } from '@/lib/text/message';

import type { Genotype } from './genotype';
import { getEvidence } from './inference/evidence';

export const genesFormSchema = z.object({ genotype: genotypeSchema });

export const setBirdGenotype =
  (id: string, genotype: Genotype): Action =>
  (loft) => {
    const bird = changed(existing(loft, 'bird', id), {
      genotype: isEmptyObject(genotype) ? undefined : genotype,
    });
    if (getEvidence(loft, bird).rejectedLoci.length) throw new Refusal('genetics.editor.notSaved');
    return [bird];
  };

export const setColourGenotype =
  (id: string, genotype: Genotype): Action =>
  (loft) => [changed(existing(loft, 'colourVariety', id), { genotype })];

export const setBirdColour =
  (id: string, colourId: string): Action =>
  (loft) => [changed(existing(loft, 'bird', id), { colourId })];
