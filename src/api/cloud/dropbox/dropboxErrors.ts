import { CloudError, type CloudProblem } from '../CloudError';
import { createRejectionError, findString, isSuccessful } from '../httpMessages';
import type { HttpResponse } from '../HttpTransport';

const PROBLEMS_BY_TAG: Record<string, CloudProblem | undefined> = {
  insufficient_space: 'quotaExceeded',
  team_folder_insufficient_space: 'quotaExceeded',
  member_folder_insufficient_space: 'quotaExceeded',
  malformed_path: 'invalidPath',
  disallowed_name: 'invalidPath',
  file_ancestor: 'invalidPath',
  no_write_permission: 'permissionDenied',
  access_restricted: 'permissionDenied',
  too_many_write_operations: 'rateLimited',
};

/** Returns the tags of an error and of the unions nested in it, such as `path`, `conflict`, `file`. */
export function listErrorTags(response: HttpResponse): string[] {
  // The summary joins the tags with "/" and ends in a random number of dots.
  return findString(response, 'error_summary')?.match(/\w+/g) ?? [];
}

export function throwIfFailed(response: HttpResponse): void {
  if (isSuccessful(response)) return;
  const tags = listErrorTags(response);
  for (const tag of tags) {
    const problem = PROBLEMS_BY_TAG[tag];
    if (problem) throw new CloudError(problem, `error tag is ${tag}`);
  }
  const plainText = response.getHeader('Content-Type')?.startsWith('text/plain') ? response.text : undefined;
  throw createRejectionError(response, findString(response, 'user_message.text') ?? plainText ?? tags.join('/'));
}
