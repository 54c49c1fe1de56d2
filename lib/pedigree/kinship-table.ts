/** A symmetric matrix of kinship coefficients whose rows can be reused. */
export class KinshipTable {
  private readonly cells: Float64Array;
  private readonly stride: number;
  private usedRowCount = 1;

  constructor(rowCount: number) {
    this.stride = rowCount + (rowCount % 2);
    this.cells = new Float64Array(this.stride * this.stride);
  }

  getKinship(row: number, column: number): number {
    return this.cells[row * this.stride + column]!;
  }

  setDiagonal(row: number, kinship: number) {
    this.cells[row * this.stride + row] = kinship;
  }

  /** Sets `row` and its column: a bird's kinship to any earlier bird is the mean of its parents' kinships. */
  averageRows(row: number, sireRow: number, damRow: number) {
    if (row === sireRow && row === damRow) return;
    this.usedRowCount = Math.max(this.usedRowCount, row + 1);
    const { cells, stride, usedRowCount } = this;
    const target = row * stride;
    const sire = sireRow * stride;
    const dam = damRow * stride;
    // This is the hot loop. Two columns per iteration save a quarter of its time, hence the even stride.
    for (let column = 0, mirror = row; column < usedRowCount; column += 2, mirror += 2 * stride) {
      const next = column + 1;
      cells[mirror] = cells[target + column] = (cells[sire + column]! + cells[dam + column]!) / 2;
      cells[mirror + stride] = cells[target + next] = (cells[sire + next]! + cells[dam + next]!) / 2;
    }
  }
}
