import { fork } from 'node:child_process';
import { once } from 'node:events';

/** Starts the server in a child process. */
export async function startServerProcess(databaseUrl) {
  const child = fork(new URL('server.process.ts', import.meta.url), {
    env: { ...process.env, DATABASE_URL: databaseUrl },
    execArgv: [],
  });
  const exit = once(child, 'exit');

  async function receiveMessage() {
    const [message] = await Promise.race([once(child, 'message'), exit]);
    if (typeof message !== 'string')
      throw new Error(`The server process exited with code ${child.exitCode}`);
    return message;
  }

  async function kill() {
    child.kill('SIGKILL');
    await exit;
  }

  /** Kills the process after `sendRequest` has caused a gateway call, before it sees the result. */
  async function killDuringGatewayCall(method, sendRequest) {
    child.send(method);
    await receiveMessage();
    const request = Promise.allSettled([sendRequest()]);
    await receiveMessage();
    await kill();
    await request;
  }

  return { url: await receiveMessage(), kill, killDuringGatewayCall };
}
