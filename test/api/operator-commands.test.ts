import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createTemporaryDatabase } from '@vanity/dev/database';
import { PROJECT_DIRECTORY } from '@vanity/dev/start-dev-server';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { setUpMarketplace } from '../support/set-up-marketplace.ts';

const marketplace = setUpMarketplace();
const callerDirectory = await mkdtemp(path.join(tmpdir(), 'vanity-ops-'));
afterAll(() => rm(callerDirectory, { recursive: true }));

function runCommand(commandArguments, databaseUrl = marketplace.databaseUrl) {
  const options = {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, DATABASE_URL: databaseUrl, INIT_CWD: callerDirectory },
  };
  return new Promise((resolve) => {
    execFile(
      process.execPath,
      ['entry/server/ops.ts', ...commandArguments],
      options,
      (error, stdout, stderr) => resolve({ exitCode: error?.code ?? 0, stdout, stderr }),
    );
  });
}

async function importSales(lines, databaseUrl) {
  await writeFile(
    path.join(callerDirectory, 'sales.csv'),
    ['emirate,code,number,price,date', ...lines].join('\n'),
  );
  return runCommand(['import-sales', 'sales.csv'], databaseUrl);
}

test('make-moderator gives a signed-in account the role', async () => {
  const user = await marketplace.createUser();

  await runCommand(['make-moderator', user.email.toUpperCase()]);

  expect(await user.call('GET /v1/me')).toMatchObject({ role: 'moderator' });
});

test('make-moderator names the account and reports an unconfirmed address', async () => {
  const { email, createdAt } = await marketplace.createUser('Test operator');

  const { stdout } = await runCommand(['make-moderator', email]);

  expect(stdout).toContain(`"Test operator", created ${createdAt}.\nThe address is unconfirmed.`);
});

test('import-sales stores the good rows and lists the bad ones by line', async () => {
  const result = await importSales([
    'RAK,A,18,"2,206,000",2025-12-26',
    ',A,19,500,2025-12-26',
    'Ajman,A,20,500,01/02/2025',
    'Ajman,A,21,500,2925-12-26',
  ]);

  expect(result.exitCode).toBe(1);
  expect(result.stderr).toMatch(
    /^Line 3: Emirate: .*required.*\nLine 4: .*month.*\nLine 5: .*future/m,
  );
  expect(await marketplace.db.selectFrom('referenceSales').selectAll().execute()).toMatchObject([
    {
      region: 'ras_al_khaimah',
      plateCode: 'A',
      value: '18',
      price: '2206000.00',
      soldOn: '2025-12-26',
    },
  ]);
});

test('import-sales migrates an empty database and adds nothing when repeated', async () => {
  const { databaseUrl, drop } = await createTemporaryDatabase();
  onTestFinished(drop);
  const lines = ['Sharjah,White,18,500,2025-12-26', ',,501234567,500,2025-12-26'];

  expect(await importSales(lines, databaseUrl)).toMatchObject({
    exitCode: 0,
    stdout: 'Sales: 2 added, 0 already stored, 0 refused.\n',
  });
  expect(await importSales(lines, databaseUrl)).toMatchObject({
    exitCode: 0,
    stdout: 'Sales: 0 added, 2 already stored, 0 refused.\n',
  });
});

test.each([
  [['make-moderator', 'nobody@example.test'], undefined, /No account has/],
  [['import-sales', 'missing.csv'], undefined, /Cannot read .*missing\.csv/],
  [['import-sales', 'sales.csv'], '', /DATABASE_URL is not set/],
  [['unknown'], undefined, /Usage:/],
])('%j with databaseUrl %j fails with %s', async (commandArguments, databaseUrl, message) => {
  expect(await runCommand(commandArguments, databaseUrl)).toMatchObject({
    exitCode: 1,
    stderr: expect.stringMatching(message),
  });
});
