import { munkres } from 'munkres';

/** Costs from 0 to 1; `undefined` forbids the combination. */
export type CostMatrix = readonly (readonly (number | undefined)[])[];

/** As many `[row, column]` pairs as the allowed combinations permit, at the lowest total cost. */
export function solveAssignment(costs: CostMatrix): [row: number, column: number][] {
  // Above any total of allowed costs, so one more pair always outweighs a lower total.
  const forbiddenCost = costs.length + 1;
  return munkres(costs.map((row) => row.map((cost) => cost ?? forbiddenCost))).filter(
    ([row, column]) => costs[row]?.[column] !== undefined,
  );
}
