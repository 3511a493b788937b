// Small linear models, one for each case, fitted as examples arrive so as to make the absolute error least.

/** The count is fixed so that a prediction can be written out, which is three times faster than a loop. */
export const INPUTS = 10;
export type Inputs = [number, number, number, number, number, number, number, number, number, number];
/** Examples fade, so that a case follows the seasons. */
const MEMORY_EXAMPLES = 30_000;
const REFIT_EVERY = 50;
/** Errors under this weigh alike, which keeps the reweighting stable. */
const MIN_ERROR = 0.7;

const SUMS_PER_CASE = INPUTS * (INPUTS + 1) + 1;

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

  /** `priorOf` gives a case's weights before any example, and `firmness` how firmly each is held. */
  constructor(
    private readonly cases: number,
    private readonly priorOf: (regressionCase: number) => number[],
    private readonly firmness: number[],
  ) {
    this.sums = new Float64Array(cases * SUMS_PER_CASE);
    this.weights = new Float64Array(cases * INPUTS);
    this.refitAll();
  }

  /** The inputs are separate, so that a caller's loop can keep them in registers. */
  // prettier-ignore
  predict(regressionCase: number, a: number, b: number, c: number, d: number, e: number, f: number, g: number, h: number, i: number, j: number): number {
    const { weights } = this;
    const of = regressionCase * INPUTS;
    return (
      weights[of]! * a + weights[of + 1]! * b + weights[of + 2]! * c + weights[of + 3]! * d + weights[of + 4]! * e +
      weights[of + 5]! * f + weights[of + 6]! * g + weights[of + 7]! * h + weights[of + 8]! * i + weights[of + 9]! * j
    );
  }

  /** Least squares in which each example counts by one over its error has its minimum at the median. */
  learn(regressionCase: number, inputs: Inputs, outcome: number): void {
    const error = outcome - this.predict(regressionCase, ...inputs);
    const weight = 1 / Math.max(MIN_ERROR, Math.abs(error));
    let cell = regressionCase * SUMS_PER_CASE;
    for (let row = 0; row < inputs.length; row++) {
      const scaled = weight * inputs[row]!;
      for (let column = 0; column < inputs.length; column++) this.sums[cell++]! += scaled * inputs[column]!;
      this.sums[cell++]! += scaled * outcome;
    }
    if (++this.sums[cell]! < REFIT_EVERY) return;
    this.sums[cell] = 0;
    for (let each = regressionCase * SUMS_PER_CASE; each < cell; each++)
      this.sums[each]! *= 1 - REFIT_EVERY / MEMORY_EXAMPLES;
    this.refit(regressionCase);
  }

  refitAll(): void {
    for (let regressionCase = 0; regressionCase < this.cases; regressionCase++) this.refit(regressionCase);
  }

  private refit(regressionCase: number): void {
    const rows = this.sums.slice(regressionCase * SUMS_PER_CASE, (regressionCase + 1) * SUMS_PER_CASE - 1);
    this.priorOf(regressionCase).forEach((prior, input) => {
      rows[input * (INPUTS + 1) + input]! += this.firmness[input]!;
      rows[input * (INPUTS + 1) + INPUTS]! += this.firmness[input]! * prior;
    });
    this.weights.set(solve(rows, INPUTS), regressionCase * INPUTS);
  }
}
