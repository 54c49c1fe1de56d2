import { dotted } from '@/lib/birds/labels';
import { ringWithYear } from '@/lib/birds/ring';
import { breedName, colourName } from '@/lib/catalogue';
import { existing } from '@/lib/loft/action';
import { resultsOfBird } from '@/lib/loft/relations';
import { buildAncestorTree } from '@/lib/pedigree/ancestor-tree';
import { formatCompleteness, formatCycle, formatInbreeding } from '@/lib/pedigree/labels';
import { getPedigree } from '@/lib/pedigree/pedigree';
import { readNewestPhotoDataUri } from '@/lib/photos/bird-photos';
import type { Bird } from '@/lib/records';
import { compareResults, formatGradeWithAward, isJudged } from '@/lib/shows/grades';
import { getShowOfResult } from '@/lib/shows/shows';
import { Refusal } from '@/lib/text/message';
import { yearOf } from '@/lib/time/day';

import { fitParagraphs, type Paragraph } from './layout/fit-text';
import { markup } from './layout/markup';
import { createPageLayout } from './layout/page';
import { renderSymbol, SYMBOL_PLACEHOLDER } from './layout/symbols';
import { formatFontStyle } from './layout/text-metrics';
import { CHART_STYLES, renderPedigreeChart } from './pedigree-chart';
import type { Report, ReportContext } from './report';
import type { RequestOf } from './request';

const PANEL_WIDTH = 228;
const PANEL_INSET = 12;
const PHOTO_HEIGHT = 164;
const SIGNATURE_HEIGHT = 54;
const MAX_RESULT_COUNT = 3;

const CERTIFICATE_STYLES = markup`${CHART_STYLES}
.content { display: flex }
.subject { flex: none; display: flex; flex-direction: column; width: ${PANEL_WIDTH}px; padding: ${PANEL_INSET - 2}px; border: 2px solid var(--primary); border-radius: 8px }
.subject img { height: ${PHOTO_HEIGHT - 10}px; width: 100%; margin-bottom: 10px; object-fit: contain }
.signature { margin-top: auto; padding-top: 3px; border-top: 1px solid var(--ink); ${formatFontStyle({ size: 10 })} }`;

/** A `Refusal` of the calculation becomes a `warning`, so that the pedigree can still be printed. */
async function describeInbreeding(bird: Bird, { loft, wording }: ReportContext) {
  try {
    const result = await getPedigree(loft).analyzeBird(bird.id);
    if (result.cycleIds) return { warning: formatCycle(loft, result.cycleIds, wording) };
    if (result.completeGenerationCount === 0) return {};
    return { text: `${formatInbreeding(result, wording)} (${formatCompleteness(result, wording)})` };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { warning: wording.say(error) };
  }
}

function describeSubject(
  bird: Bird,
  inbreeding: string | undefined,
  { loft, wording }: ReportContext,
): Paragraph[] {
  const { t, language } = wording;
  const ring = ringWithYear(bird);
  const sex = bird.sex === 'unknown' ? undefined : bird.sex;
  const bestResults = resultsOfBird(loft, bird.id)
    .filter(isJudged)
    .sort(compareResults)
    .slice(0, MAX_RESULT_COUNT)
    .map((result) => {
      const show = getShowOfResult(loft, result);
      return dotted(formatGradeWithAward(result, wording), `${show.name} (${yearOf(show.date)})`);
    });
  const facts = [
    { label: t('birds.fields.sex'), value: sex && t(`sex.${sex}`) },
    { label: t('birds.fields.breed'), value: breedName(loft, bird.breedId, language) },
    { label: t('birds.fields.colourVariety'), value: colourName(loft, bird.colourId, language) },
    { label: t('birds.fields.hatchDate'), value: bird.hatchDate && wording.day(bird.hatchDate) },
    { label: t('pedigree.inbreeding'), value: inbreeding },
    { label: t('birds.fields.origin'), value: bird.origin },
    { label: t('reports.pedigree.bestResults'), value: bestResults.join('\n') },
  ];
  return [
    {
      text: SYMBOL_PLACEHOLDER + ring,
      content: markup`${sex && renderSymbol(sex, wording)}${ring}`,
      isBold: true,
      fontSizeOffset: 6,
    },
    ...facts.flatMap(({ label, value }) =>
      value ? [{ text: label, className: 'muted', fontSizeOffset: -3, marginTop: 7 }, { text: value }] : [],
    ),
  ];
}

/** Always one landscape page: text shrinks to fit its box. */
export async function renderPedigree(
  { birdId }: RequestOf<'pedigree'>,
  context: ReportContext,
): Promise<Report> {
  const { loft, wording, media } = context;
  const { t } = wording;
  const bird = existing(loft, 'bird', birdId);
  const photoUri = await readNewestPhotoDataUri(media, loft, birdId);
  const inbreeding = await describeInbreeding(bird, context);
  const tree = buildAncestorTree(loft, bird);
  const layout = createPageLayout(
    {
      title: t('reports.pedigree.title'),
      subtitle: ringWithYear(bird),
      fileNameSuffix: ringWithYear(bird),
      orientation: 'landscape',
      legend: ['cock', 'hen'],
      footnote: tree.repeated.length > 0 ? t('reports.pedigree.markerNote') : undefined,
    },
    context,
  );

  const { width, height } = layout.contentSize;
  const textSize = {
    width: PANEL_WIDTH - 2 * PANEL_INSET,
    height: height - 2 * PANEL_INSET - SIGNATURE_HEIGHT - (photoUri ? PHOTO_HEIGHT : 0),
  };
  const content = markup`<div class="subject">${photoUri && markup`<img alt="${ringWithYear(bird)}" src="${photoUri}">`}
${fitParagraphs(describeSubject(bird, inbreeding.text, context), textSize, 13)}
<p class="signature muted">${t('reports.pedigree.signature')}</p></div>
${renderPedigreeChart(tree, bird, { width: width - PANEL_WIDTH, height }, context)}`;
  return {
    ...layout.renderDocument([content], CERTIFICATE_STYLES),
    isEmpty: false,
    warning: inbreeding.warning,
  };
}
