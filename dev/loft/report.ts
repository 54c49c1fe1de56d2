import { findBirds } from '@/lib/birds/roster';
import type { Loft } from '@/lib/loft/loft';
import { breederOf } from '@/lib/loft/owner';
import { loftOf } from '@/lib/loft/tables';
import { buildAncestorTree } from '@/lib/pedigree/ancestor-tree';
import type { Bird } from '@/lib/records';
import { renderReport } from '@/lib/reports/render-report';
import { REPORT_KINDS, type ReportKind, type ReportRequest } from '@/lib/reports/request';
import { Refusal } from '@/lib/text/message';
import { wordingIn } from '@/lib/text/wording';
import { dayOf } from '@/lib/time/day';
import { readExport } from '@/lib/transfer/read-export';
import { LANGUAGES } from '@/locales';
import { kebabCase, maxBy } from 'es-toolkit';

import { readSourceFile, type Command } from './command';

function parseChoice<Choice extends string>(
  parameter: string,
  text: string,
  choices: readonly Choice[],
): Choice {
  const choice = choices.find((candidate) => kebabCase(candidate) === kebabCase(text));
  if (!choice)
    throw new Error(`${parameter} must be one of ${choices.map(kebabCase).join(', ')}, got "${text}".`);
  return choice;
}

/** The pedigree is that of the bird with the most recorded ancestors. */
function createRequest(kind: ReportKind, loft: Loft): ReportRequest {
  if (kind !== 'pedigree') return { kind };
  const countAncestors = (bird: Bird) =>
    buildAncestorTree(loft, bird)
      .generations.flat()
      .filter((slot) => slot.bird).length;
  const subject = maxBy(
    findBirds(loft, (bird) => !bird.ancestorOnly),
    countAncestors,
  );
  if (!subject) throw new Refusal('birds.empty.title');
  return { kind, birdId: subject.id };
}

export const reportCommand: Command = {
  parameters: ['KIND', 'FILE', 'de|en'],
  async run(kindName, path, language) {
    const kind = parseChoice('KIND', kindName, REPORT_KINDS);
    const wording = wordingIn(parseChoice('The language', language, LANGUAGES));
    // The script prints refusals in English, and `readExport` words part of them.
    const { records } = await readExport(await readSourceFile(path), wordingIn('en'));
    const loft = loftOf(records);
    const context = {
      loft,
      wording,
      breeder: breederOf(loft),
      paper: 'a4',
      today: dayOf(new Date()),
    } as const;
    const { html } = await renderReport(createRequest(kind, loft), context);
    return html;
  },
};
