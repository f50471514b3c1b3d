import { serverFrameSchema, type ServerFrame } from '@vanity/core/api/live';
import type { WebSocket } from 'ws';

const MAX_BUFFERED_BYTES = 256 * 1024;

/** Parsing drops every field that the frame does not declare. */
export function serializeFrame(frame: ServerFrame): Buffer {
  return Buffer.from(JSON.stringify(serverFrameSchema.parse(frame)));
}

/** Disconnects a client that has stopped reading, so that its backlog cannot exhaust memory. */
export function sendSerializedFrame(socket: WebSocket, frame: Buffer): void {
  if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
  else socket.send(frame, { binary: false });
}

export function sendFrame(socket: WebSocket, frame: ServerFrame): void {
  sendSerializedFrame(socket, serializeFrame(frame));
}
