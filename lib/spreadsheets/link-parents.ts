import { ringWithYear } from '@/lib/birds/ring';
import { descendsFrom, hatchedTooLate } from '@/lib/birds/rules';
import { newRecord } from '@/lib/loft/action';
import type { Loft } from '@/lib/loft/loft';
import { loftOf } from '@/lib/loft/tables';
import { MAX_RING, type Bird } from '@/lib/records';
import { inSlices, progressBetween, type OnProgress } from '@/lib/time/slices';

import type { Draft, RowDraft } from './drafts';
import { sortOldestFirst } from './link-order';
import { createParentIndex, type ParentIndex } from './parent-index';
import type { Problem, ProblemCause } from './problem';
import type { ParentReference } from './row-identity';
import { findYearInRing, MIN_YEAR } from './values/year';

const ROLES = [
  { name: 'father', field: 'fatherId', sex: 'cock', wrongSex: 'fatherIsHen' },
  { name: 'mother', field: 'motherId', sex: 'hen', wrongSex: 'motherIsCock' },
] as const;

/** One parent that one row names. */
interface Link {
  child: RowDraft;
  role: (typeof ROLES)[number];
  reference: ParentReference;
  /** Why the latest attempt failed. */
  rejection?: Pick<Problem, 'cause' | 'params'>;
}

interface LinkContext {
  currentYear: number;
  newId(): string;
}

interface LinkState extends LinkContext {
  index: ParentIndex;
  /** Reads the drafts' birds, and so includes the links made so far. */
  draftLoft: Loft;
  parentIds: Set<string | undefined>;
  /** The loft's birds that have no row, and the ancestors created so far. */
  otherDrafts: Draft[];
}

function rejectLink(link: Link, cause: ProblemCause, params: Problem['params']): undefined {
  link.rejection = { cause, params };
}

function findViolation({ child, role, reference }: Link, parent: Bird): ProblemCause | undefined {
  if (parent.id === child.bird.id) return 'ownParent';
  if (parent.sex !== role.sex && parent.sex !== 'unknown') return role.wrongSex;
  const isRingedLater = !reference.year && parent.ringYear > child.bird.ringYear;
  return isRingedLater || hatchedTooLate(parent, child.bird) ? 'parentTooYoung' : undefined;
}

function findCandidates(
  link: Link,
  { index, currentYear }: LinkState,
): { drafts: Draft[]; isLoose?: boolean } {
  const { reference } = link;
  const { dialect } = link.child.row.source;
  const byRowId = index.findByRowId(reference);
  if (byRowId.length || refersToRowId(link)) return { drafts: byRowId };
  const exact = index.findExact(reference);
  if (exact.length || dialect === 'pedigeon') return { drafts: exact };
  const year = reference.year ?? findYearInRing(reference.ring, currentYear);
  const loose = index.findLoose({ ...reference, year }).filter(({ bird }) => !findViolation(link, bird));
  return { drafts: loose, isLoose: loose.length > 0 };
}

/** Pigeon Planner's row ids are rings as well, so they can name a bird that the file lacks. */
function refersToRowId({ child }: Link): boolean {
  const { dialect, columns } = child.row.source;
  return dialect !== 'pigeonPlanner' && columns.some(({ field }) => field === 'rowId');
}

function createAncestor(link: Link, state: LinkState): Draft | undefined {
  const { child, role, reference } = link;
  const { report } = child.row.source;
  const { text: value, ring } = reference;
  if (refersToRowId(link)) return rejectLink(link, 'unknownParentId', { value });
  const isProse = !reference.year && /^\D*$|\p{L}{6}/u.test(ring);
  if (isProse || ring.length > MAX_RING) return rejectLink(link, 'parentNotARing', { value });

  const knownYear = reference.year ?? findYearInRing(ring, state.currentYear);
  const ringYear = knownYear ?? Math.max(MIN_YEAR, child.bird.ringYear - 1);
  const fields = { ringNumber: ring, ringYear, sex: role.sex, greyed: true, ancestorOnly: true };
  const ancestor = { bird: newRecord('bird', state.newId(), fields), conflicts: [] };
  const violation = findViolation(link, ancestor.bird);
  if (violation) return rejectLink(link, violation, { ring });
  if (!knownYear) report('assumedAncestorYear', { ring, year: ringYear });
  state.index.add(ancestor);
  state.otherDrafts.push(ancestor);
  return ancestor;
}

/** Rules out the candidates that cannot be the parent, and never chooses among those that can. */
function selectCandidate(link: Link, candidates: Draft[]): Draft | undefined {
  const possible = candidates.filter(({ bird }) => !findViolation(link, bird));
  if (possible.length === 1) return possible[0];
  if (possible.length > 1) {
    const rings = possible.slice(0, 4).map(({ bird }) => ringWithYear(bird));
    return rejectLink(link, 'ambiguousParent', { value: link.reference.text, rings: rings.join(', ') });
  }
  const rejected = (candidates.find((draft) => draft !== link.child) ?? link.child).bird;
  return rejectLink(link, findViolation(link, rejected) ?? 'ownParent', { ring: ringWithYear(rejected) });
}

function applyLink(link: Link, state: LinkState): void {
  const { child, role, reference } = link;
  const { report } = child.row.source;
  link.rejection = undefined;
  const { drafts: candidates, isLoose } = findCandidates(link, state);
  const storedParentId = child.existing?.[role.field];
  if (storedParentId) {
    if (!candidates.some(({ bird }) => bird.id === storedParentId)) child.conflicts.push(role.field);
    return;
  }

  const parent = (candidates.length ? selectCandidate(link, candidates) : createAncestor(link, state))?.bird;
  if (!parent) return;
  if (state.parentIds.has(child.bird.id) && descendsFrom(state.draftLoft, parent, child.bird.id)) {
    return rejectLink(link, 'ancestryCycle', { ring: ringWithYear(parent) });
  }
  if (isLoose) report('assumedParent', { value: reference.text, ring: ringWithYear(parent) });
  parent.sex = role.sex;
  child.bird[role.field] = parent.id;
  state.parentIds.add(parent.id);
}

/** Retries rejected links, since another link can sex a candidate or add an ancestor. */
async function applyLinks(links: Link[], state: LinkState, onProgress?: OnProgress): Promise<void> {
  await inSlices(links, (link) => applyLink(link, state), onProgress);
  const rejected = links.filter(({ rejection }) => rejection);
  if (rejected.length < links.length) return applyLinks(rejected, state);
  for (const { child, rejection } of rejected) {
    if (rejection) child.row.source.report(rejection.cause, rejection.params);
  }
}

const listLinks = (child: RowDraft): Link[] =>
  ROLES.flatMap((role) => {
    const reference = child.row[role.name];
    return reference ? [{ child, role, reference }] : [];
  });

/**
 * Sets the parents of `rowDrafts` under the rules of the bird form, and sexes unsexed parents.
 * Resolves to the drafts that have no row: the new ancestors and the loft's other birds.
 */
export async function linkParents(
  loft: Loft,
  rowDrafts: readonly RowDraft[],
  context: LinkContext,
  onProgress?: OnProgress,
): Promise<Draft[]> {
  const listedIds = new Set(rowDrafts.map(({ bird }) => bird.id));
  const otherDrafts = loft
    .all('bird')
    .filter(({ id }) => !listedIds.has(id))
    .map((existing): Draft => ({ bird: { ...existing }, existing, conflicts: [] }));
  const drafts = [...rowDrafts, ...otherDrafts];
  const index = createParentIndex();
  await inSlices(drafts, index.add, progressBetween(onProgress, 0, 0.4));
  const birds = drafts.map(({ bird }) => bird);
  const parentIds = new Set(birds.flatMap(({ fatherId, motherId }) => [fatherId, motherId]));
  const state = { ...context, index, draftLoft: loftOf(birds), parentIds, otherDrafts };

  const links = (await sortOldestFirst(rowDrafts, index)).flatMap(listLinks);
  await applyLinks(links, state, progressBetween(onProgress, 0.4, 1));
  return otherDrafts;
}
