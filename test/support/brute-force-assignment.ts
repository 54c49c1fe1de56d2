import type { CostMatrix } from '@/lib/planning/assignment';

/** Tries every assignment. The best has the most pairs, and among those the lowest total cost. */
export function findBestAssignment([row, ...otherRows]: CostMatrix, usedColumns: number[] = []) {
  if (!row) return { pairCount: 0, totalCost: 0 };
  let best = findBestAssignment(otherRows, usedColumns);
  row.forEach((cost, column) => {
    if (cost === undefined || usedColumns.includes(column)) return;
    const rest = findBestAssignment(otherRows, [...usedColumns, column]);
    const pairCount = rest.pairCount + 1;
    const totalCost = rest.totalCost + cost;
    if (pairCount > best.pairCount || (pairCount === best.pairCount && totalCost < best.totalCost))
      best = { pairCount, totalCost };
  });
  return best;
}
