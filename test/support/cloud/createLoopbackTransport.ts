import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import { text } from 'node:stream/consumers';
import { CloudError } from '../../../src/api/cloud/CloudError';
import type { HttpBody, HttpTransport } from '../../../src/api/cloud/HttpTransport';
import type { FileSystem } from '../../../src/api/device/FileSystem';
import { throwIfAborted } from '../../../src/utils/tasks/abort';

async function readBody(fileSystem: FileSystem, content: HttpBody['content'] = '') {
  if (typeof content === 'string') return Buffer.from(content);
  return Buffer.from(await fileSystem.readRange(content.path, content.offset, content.length));
}

/** Sends every request to `port` on loopback, whatever its URL. The URL's host becomes the Host header. */
export function createLoopbackTransport(port: number, fileSystem: FileSystem): HttpTransport {
  return {
    async sendRequest({ method, url, headers, body, signal, onProgress }) {
      const { host, pathname, search } = new URL(url);
      const bytes = await readBody(fileSystem, body?.content);
      const bodyHeaders = body && { 'Content-Type': body.contentType };
      throwIfAborted(signal);
      try {
        const request = createRequest({
          host: '127.0.0.1',
          port,
          method,
          path: pathname + search,
          headers: { ...headers, ...bodyHeaders, Host: host },
          agent: false,
          signal,
        });
        request.end(bytes, () => onProgress?.(bytes.length));
        const [response] = await once(request, 'response');
        return {
          status: response.statusCode,
          text: await text(response),
          getHeader: name => response.headers[name.toLowerCase()],
        };
      } catch (error) {
        throwIfAborted(signal);
        throw new CloudError('connectionFailed', error.message);
      }
    },
  };
}
