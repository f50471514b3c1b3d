import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { PROJECT_DIRECTORY } from '@vanity/dev/start-dev-server';
import { vi } from 'vitest';

/** Runs `program` with `variables`, and with none of the developer's own service settings. */
export function spawnProgram(program, commandArguments, { workingDirectory, variables = {} }) {
  const inherited = Object.entries(process.env).filter(([name]) =>
    /^(PG.+|PATH|HOME|USER)$/.test(name),
  );
  const child = spawn(program, commandArguments, {
    cwd: workingDirectory,
    env: { ...Object.fromEntries(inherited), ...variables },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr])
    stream.setEncoding('utf8').on('data', (text) => (output += text));
  const exited = once(child, 'close').then(([exitCode]) => ({ exitCode, output }));

  function waitForOutput(pattern) {
    const findMatch = () => {
      const match = pattern.exec(output);
      if (!match && child.exitCode !== null) throw new Error(`The process exited:\n${output}`);
      return match;
    };
    return vi.waitUntil(findMatch, { timeout: 50_000, interval: 20 });
  }

  function stop() {
    child.kill('SIGTERM');
    return exited;
  }
  return { exited, getOutput: () => output, waitForOutput, stop };
}

export function spawnEntry(commandArguments, variables) {
  const options = { workingDirectory: PROJECT_DIRECTORY, variables };
  return spawnProgram(process.execPath, commandArguments, options);
}
