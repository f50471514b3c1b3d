import { once } from 'node:events';
import { onTestFinished, vi } from 'vitest';
import { WebSocket } from 'ws';

/** Opens the live channel for the current test, signed in if `token` is given. */
export async function openLiveSocket(serverUrl, token = null) {
  const socket = new WebSocket(`${serverUrl.replace('http', 'ws')}/v1/live`);
  const frames = [];
  socket.on('message', (data: Buffer) => frames.push(JSON.parse(data.toString())));
  onTestFinished(() => socket.terminate());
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
