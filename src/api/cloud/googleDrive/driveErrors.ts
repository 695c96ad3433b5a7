import { CloudError, type CloudProblem } from '../CloudError';
import { createRejectionError, findString, HTTP_STATUS, isSuccessful } from '../httpMessages';
import type { HttpResponse } from '../HttpTransport';

const PROBLEMS_BY_REASON: Record<string, CloudProblem | undefined> = {
  rateLimitExceeded: 'rateLimited',
  userRateLimitExceeded: 'rateLimited',
  storageQuotaExceeded: 'quotaExceeded',
  insufficientFilePermissions: 'permissionDenied',
  // The token lacks the scope.
  insufficientPermissions: 'reconnectNeeded',
};

export function throwIfFailed(response: HttpResponse): void {
  if (isSuccessful(response)) return;
  // A folder or session went away during this attempt. The next attempt looks both up again.
  if (response.status === HTTP_STATUS.notFound) throw new CloudError('serverError', `status is ${response.status}`);
  const reason = findString(response, 'error.errors.0.reason');
  const problem = reason && PROBLEMS_BY_REASON[reason];
  if (problem) throw new CloudError(problem, `error reason is ${reason}`);
  throw createRejectionError(response, findString(response, 'error.message'));
}
