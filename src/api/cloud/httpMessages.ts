import { CloudError } from './CloudError';
import type { HttpBody, HttpResponse } from './HttpTransport';

export const HTTP_STATUS = {
  ok: 200,
  created: 201,
  resumeIncomplete: 308,
  unauthorized: 401,
  notFound: 404,
  requestTimeout: 408,
  conflict: 409,
  tooManyRequests: 429,
  internalServerError: 500,
};

const MAX_REASON_LENGTH = 200;

export function encodeQuery(parameters: Record<string, string>): string {
  return Object.entries(parameters)
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
    .join('&');
}

export function createFormBody(parameters: Record<string, string>): HttpBody {
  return { contentType: 'application/x-www-form-urlencoded', content: encodeQuery(parameters) };
}

export function createJsonBody(value: unknown): HttpBody {
  return { contentType: 'application/json; charset=utf-8', content: JSON.stringify(value) };
}

export function isSuccessful({ status }: HttpResponse): boolean {
  return status === HTTP_STATUS.ok || status === HTTP_STATUS.created;
}

/** Returns the value at `fieldPath`, such as `files.0.id`. Returns undefined also for a body that is not JSON. */
export function findField(response: HttpResponse, fieldPath: string): unknown {
  try {
    return fieldPath.split('.').reduce((value, key) => value?.[key], JSON.parse(response.text));
  } catch {
    return undefined;
  }
}

export function findString(response: HttpResponse, fieldPath: string): string | undefined {
  const value = findField(response, fieldPath);
  return typeof value === 'string' ? value : undefined;
}

export function getString(response: HttpResponse, fieldPath: string): string {
  const value = findString(response, fieldPath);
  if (value === undefined) throw new CloudError('serverError', `response has no string at fieldPath ${fieldPath}`);
  return value;
}

export function createRejectionError(response: HttpResponse, reason: string | undefined): CloudError {
  return new CloudError('rejected', reason?.slice(0, MAX_REASON_LENGTH) || `HTTP ${response.status}`);
}

export function throwIfUnavailable(response: HttpResponse): void {
  const { status } = response;
  const retryAfterMs = (Number(response.getHeader('Retry-After')) || 0) * 1000;
  if (status === HTTP_STATUS.tooManyRequests) throw new CloudError('rateLimited', `status is ${status}`, retryAfterMs);
  if (status === HTTP_STATUS.requestTimeout || status >= HTTP_STATUS.internalServerError) {
    throw new CloudError('serverError', `status is ${status}`, retryAfterMs);
  }
}
