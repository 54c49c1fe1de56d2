import { omit, upperFirst } from 'es-toolkit';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';

import { PhenotypeSwatch } from '@/components/birds/wing-swatch';
import { Button } from '@/components/ui/button';
import { Field, PickerButton } from '@/components/ui/field';
import { pickOption } from '@/components/ui/option-sheet';
import { Text } from '@/components/ui/text';
import { useWording } from '@/hooks/use-wording';
import { getAlleles, pairAlleles, type Alleles, type Genotype, type KnownSex } from '@/lib/genetics/genotype';
import { formatAllele, formatColour, formatLocus } from '@/lib/genetics/labels';
import { LOCI, WILD_TYPE, type Locus } from '@/lib/genetics/loci';
import type { Phenotype } from '@/lib/genetics/phenotype';
import { isLethal } from '@/lib/genetics/risks';

/** The colour that the edited genes give. */
export function ColourPreview({ phenotype }: { phenotype: Phenotype | undefined }) {
  const wording = useWording();
  return (
    <View className="flex-row items-center gap-3 rounded-xl bg-muted p-3">
      <PhenotypeSwatch phenotype={phenotype} size={52} />
      <Text variant="strong" accessibilityLiveRegion="polite" className="min-w-0 flex-1">
        {phenotype ? formatColour(phenotype, wording) : wording.t('genetics.editor.noGenes')}
      </Text>
    </View>
  );
}

interface LocusFieldProps {
  locus: Locus;
  alleles: Alleles;
  isInvalid: boolean;
  onChange(alleles: Alleles): void;
  onRemove(): void;
}

function LocusField({ locus, alleles, isInvalid, onChange, onRemove }: LocusFieldProps) {
  const wording = useWording();
  const { t } = wording;
  const name = formatLocus(locus, wording);
  const getLabel = (index: number) => t('genetics.editor.allele', { locus: name, number: index + 1 });
  const getText = (allele: string) => upperFirst(formatAllele({ locus, allele }, wording));

  async function chooseAllele(index: number) {
    const replaceAllele = (allele: string) => alleles.map((current, at) => (at === index ? allele : current));
    const options = locus.alleleIds
      .filter((allele) => !isLethal(locus, replaceAllele(allele)))
      .map((allele) => ({ value: allele, label: getText(allele), detail: allele }));
    const picked = await pickOption({ title: getLabel(index), options, value: alleles[index] });
    if (picked) onChange(replaceAllele(picked.value));
  }

  return (
    <Field
      label={locus.isSexLinked ? t('genetics.editor.sexLinked', { locus: name }) : name}
      error={isInvalid ? t('genetics.editor.mismatch') : undefined}
      onClear={onRemove}
    >
      <View className="flex-row flex-wrap gap-2">
        {alleles.map((allele, index) => (
          <View key={index} className="max-w-full grow basis-scaled-168">
            <PickerButton
              label={getLabel(index)}
              text={getText(allele)}
              invalid={isInvalid}
              onPress={() => chooseAllele(index)}
            />
          </View>
        ))}
      </View>
    </Field>
  );
}

interface GenotypeEditorProps {
  genotype: Genotype;
  sex: KnownSex;
  /** The bird's colour, which supplies the other allele of an added gene. */
  phenotype?: Phenotype;
  invalidLoci?: readonly Locus[];
  onChange(genotype: Genotype): void;
}

/** One field for each listed locus. Loci that the table lacks stay in `genotype` unchanged. */
export function GenotypeEditor({
  genotype,
  sex,
  phenotype,
  invalidLoci = [],
  onChange,
}: GenotypeEditorProps) {
  const wording = useWording();
  const title = wording.t('genetics.editor.add');
  const unlistedLoci = LOCI.filter(({ id }) => !(id in genotype));

  async function addGene() {
    const options = unlistedLoci.flatMap((locus) =>
      locus.alleleIds
        .filter((allele) => locus.alleles[allele])
        .map((allele) => {
          const symbol = `${locus.id}:${allele}`;
          const label = upperFirst(formatAllele({ locus, allele }, wording));
          return {
            value: symbol,
            label,
            detail: symbol,
            keywords: [formatLocus(locus, wording)],
            locus,
            allele,
          };
        }),
    );
    const picked = await pickOption({ title, options });
    const gene = options.find(({ value }) => value === picked?.value);
    if (!gene) return;
    const [shown = WILD_TYPE] = phenotype?.[gene.locus.id]?.split('/') ?? [];
    onChange({ ...genotype, [gene.locus.id]: pairAlleles(gene.locus, sex, gene.allele, shown) });
  }

  return (
    <>
      {LOCI.filter(({ id }) => id in genotype).map((locus) => (
        <LocusField
          key={locus.id}
          locus={locus}
          alleles={getAlleles(genotype, locus, sex)}
          isInvalid={invalidLoci.includes(locus)}
          onChange={(alleles) => onChange({ ...genotype, [locus.id]: alleles })}
          onRemove={() => onChange(omit(genotype, [locus.id]))}
        />
      ))}
      {unlistedLoci.length > 0 && (
        <Button variant="soft" icon={Plus} label={title} onPress={() => void addGene()} />
      )}
    </>
  );
}
