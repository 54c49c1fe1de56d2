import type { Loft } from '@/lib/loft/loft';
import type { Bird } from '@/lib/records';

/** Checks the spec's rules by brute force, independently of the app's own rules and indexes. */
export function findRuleViolations(loft: Loft): string[] {
  const violations: string[] = [];
  const checkRule = (holds: boolean, description: string) => holds || violations.push(description);
  const getParents = (bird: Bird) =>
    [bird.fatherId, bird.motherId].flatMap((id) => loft.get('bird', id) ?? []);
  const hasSex = (id: string | undefined, sex: string) => (loft.get('bird', id)?.sex ?? sex) === sex;

  const ringKeys = new Set<string>();
  for (const bird of loft.all('bird')) {
    const { ringNumber, ringYear, hatchDate } = bird;
    const ringKey = `${ringYear} ${ringNumber.match(/\p{L}+|\d+/gu) ?? ringNumber}`;
    checkRule(!ringKeys.has(ringKey), `${ringNumber}: duplicate ring`);
    ringKeys.add(ringKey);
    checkRule(ringNumber === ringNumber.trim().toUpperCase(), `${ringNumber}: ring is not normalised`);
    checkRule(
      hasSex(bird.fatherId, 'cock') && hasSex(bird.motherId, 'hen'),
      `${ringNumber}: parent has the wrong sex`,
    );
    for (const parent of getParents(bird)) {
      checkRule(
        !hatchDate || !parent.hatchDate || parent.hatchDate < hatchDate,
        `${ringNumber}: parent hatched later`,
      );
    }
    const ancestors = new Set(getParents(bird));
    for (const ancestor of ancestors) getParents(ancestor).forEach((parent) => ancestors.add(parent));
    checkRule(!ancestors.has(bird), `${ringNumber}: ancestry cycle`);
  }

  for (const { id, cockId, henId } of loft.all('pair')) {
    checkRule(hasSex(cockId, 'cock') && hasSex(henId, 'hen'), `pair ${id}: mate has the wrong sex`);
  }

  for (const { id, eggs, hatched } of loft.all('brood')) {
    checkRule(eggs >= 1 && eggs <= 3 && hatched <= eggs, `brood ${id}: hatched ${hatched} of ${eggs} eggs`);
    const ringedCount = loft.all('bird').filter(({ broodId }) => broodId === id).length;
    checkRule(ringedCount <= hatched, `brood ${id}: ringed ${ringedCount} of ${hatched} hatched`);
  }

  for (const { id, amountCents } of loft.all('financeEntry')) {
    checkRule(amountCents > 0, `finance entry ${id}: amountCents is ${amountCents}`);
  }
  return violations;
}
