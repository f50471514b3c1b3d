import { once } from 'node:events';
import { onTestFinished, vi } from 'vitest';
import { WebSocket } from 'ws';

/** Connects to the live channel, signed in if `token` is given. The caller closes `socket`. */
export async function connectLiveSocket(serverUrl, token) {
  const socket = new WebSocket(`${serverUrl.replace('http', 'ws')}/v1/live`);
  const frames = [];
  socket.on('message', (data: Buffer) => frames.push(JSON.parse(data.toString())));
  await once(socket, 'open');

  const sendFrame = (frame) => socket.send(JSON.stringify(frame));
  const waitForFrame = (predicate) =>
    vi.waitUntil(() => frames.find(predicate), { timeout: 15_000, interval: 10 });
  if (token) {
    sendFrame({ type: 'auth', token });
    await waitForFrame(({ type }) => type === 'authenticated');
  }
  return { socket, frames, sendFrame, waitForFrame };
}

/** Connects to the live channel until the current test finishes. */
export async function openLiveSocket(serverUrl, token = null) {
  const client = await connectLiveSocket(serverUrl, token);
  onTestFinished(() => client.socket.terminate());
  return client;
}
