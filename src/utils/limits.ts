/** Upper bounds on what one file can make the engine allocate or compute. docs/limits.md says what each one counts. */
export const LIMITS = {
  inflatedPartBytes: 200 * 1024 * 1024,
  inflatedFileBytes: 500 * 1024 * 1024,
  inflatedDrawingBytes: 40 * 1024 * 1024,
  partCount: 20_000,
  pageCount: 2_000,
  nestingDepth: 100,
  elementCount: 1_000_000,
  shapesPerPage: 50_000,
  instancedShapesPerPage: 100_000,
  segmentsPerPage: 1_000_000,
  charactersPerPage: 1_000_000,
  imagePixels: 100_000_000,
  metafileRecords: 250_000,
} as const;

export type LimitName = keyof typeof LIMITS;

export class LimitExceededError extends Error {
  override readonly name = 'LimitExceededError';

  constructor(
    readonly limitName: LimitName,
    value: number,
  ) {
    super(`${limitName} ${value} exceeds the limit of ${LIMITS[limitName]}`);
  }
}

export function enforceLimit(limitName: LimitName, value: number): void {
  if (value > LIMITS[limitName]) throw new LimitExceededError(limitName, value);
}

/** Applies a limit to a running total. */
export class LimitCounter {
  private total = 0;

  constructor(private readonly limitName: LimitName) {}

  add(amount: number): void {
    this.total += amount;
    enforceLimit(this.limitName, this.total);
  }
}
