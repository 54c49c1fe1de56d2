import { varietyOptions } from '@/components/birds/variety-field';
import type { Option } from '@/components/ui/option';
import { varietyOf } from '@/lib/catalogue';
import { isPredictable } from '@/lib/genetics/genotype';
import type { Loft } from '@/lib/loft/loft';
import type { Language } from '@/locales';

export const listPredictableColours = (loft: Loft, language: Language): Option<string>[] =>
  varietyOptions(loft, 'colourVariety', language).filter(({ value }) =>
    isPredictable(varietyOf(loft, 'colourVariety', value)?.genotype),
  );
