import { randomUUID } from 'node:crypto';

import { varietyOf, type Variety } from '@/lib/catalogue';
import { loftOf } from '@/lib/loft/tables';
import { toKeyword } from '@/lib/spreadsheets/keywords';
import { formatLocation } from '@/lib/spreadsheets/labels';
import { openSpreadsheet } from '@/lib/spreadsheets/open-spreadsheet';
import { analyzeImport, type ImportAnalysis, type ImportPlan } from '@/lib/spreadsheets/plan';
import { getOutcome, getProblemMessage, type Problem } from '@/lib/spreadsheets/problem';
import { naturalKey } from '@/lib/text/compare';
import { Refusal } from '@/lib/text/message';
import { wordingIn } from '@/lib/text/wording';
import { dayOf } from '@/lib/time/day';
import { sortBy } from 'es-toolkit';

import { readSourceFile, type Command } from './command';

const wording = wordingIn('en');

function formatProblem(problem: Problem): string {
  const outcome = wording.t(`spreadsheets.outcomes.${getOutcome(problem)}`);
  return `${formatLocation(problem, wording)}: ${wording.say(getProblemMessage(problem))} [${outcome}]`;
}

/** The app asks these questions; a script cannot. */
function formatOpenQuestions({ dateOrderQuestion, sexCodingQuestion }: ImportAnalysis): string {
  const lines: string[] = [];
  if (dateOrderQuestion) {
    const { value, readings } = dateOrderQuestion;
    lines.push(
      `${formatLocation(dateOrderQuestion, wording)}: day and month are ambiguous in the date ${value}, which is ` +
        `${wording.day(readings.dayFirst)} or ${wording.day(readings.monthFirst)}. Write dates as YYYY-MM-DD.`,
    );
  }
  if (sexCodingQuestion) {
    const codes = sexCodingQuestion.codes.join(', ');
    lines.push(
      `The sex column is ambiguous: programs differ in the meaning of ${codes}. Write cock and hen.`,
    );
  }
  return lines.join('\n');
}

/** A built-in variety has two names, and is printed in the language in which the file names it. */
function formatVariety(variety: Variety | undefined, nameInFile = ''): string | null {
  if (!variety) return null;
  const keyword = toKeyword(nameInFile);
  const isEnglish = keyword !== toKeyword(variety.de) && keyword.startsWith(toKeyword(variety.en));
  return isEnglish ? variety.en : variety.de;
}

function listBirds({ newBirds, loftAfter: loft }: ImportPlan) {
  const birds = newBirds.map(({ bird, row }) => ({
    ring: bird.ringNumber,
    year: bird.ringYear,
    sex: bird.sex,
    hatchDate: bird.hatchDate ?? null,
    breed: formatVariety(varietyOf(loft, 'breed', bird.breedId), row?.breedName),
    colour: formatVariety(varietyOf(loft, 'colourVariety', bird.colourId), row?.colourName),
    father: loft.get('bird', bird.fatherId)?.ringNumber ?? null,
    mother: loft.get('bird', bird.motherId)?.ringNumber ?? null,
    greyed: bird.greyed,
    notes: bird.notes || null,
  }));
  const entries = birds.map((bird) => ({
    bird,
    sortKey: `${bird.year} ${naturalKey(bird.ring)}\t${bird.ring}`,
  }));
  return sortBy(entries, ['sortKey']).map(({ bird }) => bird);
}

export const importCommand: Command = {
  parameters: ['FILE'],
  async run(path) {
    const { tables } = await openSpreadsheet(await readSourceFile(path));
    const context = { loft: loftOf([]), today: dayOf(new Date()), newId: randomUUID };
    const analysis = await analyzeImport(tables, {}, context);
    if (!analysis.plan) throw new Error(formatOpenQuestions(analysis));
    for (const problem of analysis.plan.problems) console.error(formatProblem(problem));
    if (!analysis.plan.newBirds.length) throw new Refusal('spreadsheets.errors.noBirds');
    return JSON.stringify(listBirds(analysis.plan), null, 2);
  },
};
