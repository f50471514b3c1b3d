import { fork } from 'node:child_process';
import { once } from 'node:events';

/** The server runs in its own process, because Jest's presets replace Node's globals. */
export default async function startServer() {
  globalThis.serverProcess = fork('test/native/server.process.ts');
  const [message] = await Promise.race(
    ['message', 'exit'].map((name) => once(globalThis.serverProcess, name)),
  );
  if (!message?.serverUrl) throw new Error(`The server exited with code ${message}`);
  process.env.TEST_MARKETPLACE = JSON.stringify(message);
  // Expo's own fetch needs native code. Without it, requests use Node's.
  process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
}
