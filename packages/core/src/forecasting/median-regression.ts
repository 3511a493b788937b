// Small linear models, one for each case, fitted as examples arrive so as to make the absolute error least.

/** Examples fade, so that a case follows the seasons. */
const MEMORY_EXAMPLES = 30_000;
const REFIT_EVERY = 50;
/** Errors under this weigh alike, which keeps the reweighting stable. */
const MIN_ERROR = 0.7;

/** Gaussian elimination on rows of `size + 1` numbers. The matrix is positive definite, so it needs no pivoting. */
function solve(rows: Float64Array, size: number): number[] {
  const width = size + 1;
  for (let pivot = 0; pivot < size; pivot++) {
    for (let row = 0; row < size; row++) {
      if (row === pivot) continue;
      const factor = rows[row * width + pivot]! / rows[pivot * width + pivot]!;
      for (let column = pivot; column < width; column++)
        rows[row * width + column]! -= factor * rows[pivot * width + column]!;
    }
  }
  return Array.from({ length: size }, (_, row) => rows[row * width + size]! / rows[row * width + row]!);
}

export class MedianRegression {
  /** For each case, the weighted normal equations and then a count of examples. This is all that is learned. */
  readonly sums: Float64Array;
  private readonly weights: Float64Array;
  private readonly stride: number;

  /** `priorOf` gives a case's weights before any example, and `firmness` how firmly each is held. */
  constructor(
    private readonly cases: number,
    private readonly priorOf: (regressionCase: number) => number[],
    private readonly firmness: number[],
  ) {
    this.stride = firmness.length * (firmness.length + 1) + 1;
    this.sums = new Float64Array(cases * this.stride);
    this.weights = new Float64Array(cases * firmness.length);
    this.refitAll();
  }

  /** For the first `count` rows of a table of inputs. A row's case is `firstCase` plus its entry in `cases`. */
  predictInto(outcomes: Float32Array, firstCase: number, cases: Uint8Array, inputs: Float32Array, count: number): void {
    const { weights } = this;
    const size = this.firmness.length;
    for (let row = 0; row < count; row++) {
      const first = (firstCase + cases[row]!) * size;
      const at = row * size;
      let sum = 0;
      for (let input = 0; input < size; input++) sum += weights[first + input]! * inputs[at + input]!;
      outcomes[row] = sum;
    }
  }

  /** Least squares in which each example counts by one over its error has its minimum at the median. */
  learn(regressionCase: number, inputs: Float32Array, outcome: number): void {
    let error = outcome;
    for (let input = 0; input < inputs.length; input++)
      error -= this.weights[regressionCase * inputs.length + input]! * inputs[input]!;
    const weight = 1 / Math.max(MIN_ERROR, Math.abs(error));
    let cell = regressionCase * this.stride;
    for (let row = 0; row < inputs.length; row++) {
      const scaled = weight * inputs[row]!;
      for (let column = 0; column < inputs.length; column++) this.sums[cell++]! += scaled * inputs[column]!;
      this.sums[cell++]! += scaled * outcome;
    }
    if (++this.sums[cell]! < REFIT_EVERY) return;
    this.sums[cell] = 0;
    for (let each = regressionCase * this.stride; each < cell; each++)
      this.sums[each]! *= 1 - REFIT_EVERY / MEMORY_EXAMPLES;
    this.refit(regressionCase);
  }

  refitAll(): void {
    for (let regressionCase = 0; regressionCase < this.cases; regressionCase++) this.refit(regressionCase);
  }

  private refit(regressionCase: number): void {
    const size = this.firmness.length;
    const rows = this.sums.slice(regressionCase * this.stride, (regressionCase + 1) * this.stride - 1);
    this.priorOf(regressionCase).forEach((prior, input) => {
      rows[input * (size + 1) + input]! += this.firmness[input]!;
      rows[input * (size + 1) + size]! += this.firmness[input]! * prior;
    });
    this.weights.set(solve(rows, size), regressionCase * size);
  }
}
