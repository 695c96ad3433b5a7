const TRANSIENT_PROBLEMS = ['connectionFailed', 'rateLimited', 'serverError'] as const;

export type CloudProblem =
  | (typeof TRANSIENT_PROBLEMS)[number]
  | 'notConfigured'
  | 'signInCanceled'
  | 'reconnectNeeded'
  | 'quotaExceeded'
  | 'invalidPath'
  | 'permissionDenied'
  | 'rejected';

export class CloudError extends Error {
  override readonly name = 'CloudError';

  /** For `rejected`, `message` is the provider's own reason. No `message` contains a token. */
  constructor(
    readonly problem: CloudProblem,
    message: string,
    readonly retryAfterMs: number = 0,
  ) {
    super(message);
  }

  get isTransient(): boolean {
    return TRANSIENT_PROBLEMS.some(problem => problem === this.problem);
  }
}

export function hasCloudProblem(error: unknown, problem: CloudProblem): boolean {
  return error instanceof CloudError && error.problem === problem;
}
