import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { gunzipSync } from 'node:zlib';
import { onTestFinished } from 'vitest';

/**
 * Starts a loopback HTTP server for the current test. `handleRequest` returns
 * `{ status, headers, body }`. Each entry of `overrides` replaces it for one request.
 */
export async function startLocalService(handleRequest) {
  const requests = [];
  const overrides = [];

  async function sendReply(incoming, outgoing) {
    const { method, headers } = incoming;
    const { pathname, searchParams } = new URL(incoming.url, 'http://127.0.0.1');
    const content = await buffer(incoming);
    const body = headers['content-encoding'] === 'gzip' ? gunzipSync(content) : content;
    const request = { method, path: pathname, query: searchParams, headers, body };
    requests.push(request);

    const reply = (overrides.shift() ?? handleRequest)(request);
    if (reply === 'disconnect') return outgoing.destroy();
    const isRaw = typeof reply.body === 'string' || Buffer.isBuffer(reply.body);
    outgoing.writeHead(reply.status ?? 200, reply.headers);
    return outgoing.end(isRaw ? reply.body : JSON.stringify(reply.body));
  }

  const server = createServer((incoming, outgoing) => void sendReply(incoming, outgoing));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  const { port } = server.address();
  return { url: `http://127.0.0.1:${port}`, port, requests, overrides, handleRequest };
}
