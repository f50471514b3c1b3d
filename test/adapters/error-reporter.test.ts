import { hostname } from 'node:os';
import { createRaygunErrorReporter } from '@vanity/entry-server/adapters/raygun-error-reporter';
import { createRaygunReporter } from '@vanity/entry-common/raygun-reporter';
import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { getRefusal, startMarketplace } from '../support/marketplace.ts';
import { startLocalService } from '../support/services/local-service.ts';

const API_KEY = 'test-api-key';
const UTC_TIMESTAMP = expect.stringMatching(/^\d{4}-\d\d-\d\dT[\d:.]+Z$/);

let collector;
beforeEach(async () => {
  collector = await startLocalService(() => ({ status: 202 }));
});

const getReports = () => collector.requests.map(({ body }) => JSON.parse(body));
const createAppReporter = () => createRaygunReporter(API_KEY, `${collector.url}/entries`);

function createServerAdapter() {
  const apiAddress = { host: '127.0.0.1', port: collector.port, useSSL: false };
  return createRaygunErrorReporter({ apiKey: API_KEY, apiAddress });
}

function createServerReporter() {
  const adapter = createServerAdapter();
  return (error, userId) => {
    adapter.reportError(error, userId);
    return adapter.flushReports();
  };
}

describe.each([
  ['the app', createAppReporter],
  ['the server', createServerReporter],
])('Raygun contract: %s', (_name, createReporter) => {
  test('a report is posted to /entries with the API key', async () => {
    await createReporter()(new Error('Failure'), null);

    expect(collector.requests).toMatchObject([
      { method: 'POST', path: '/entries', headers: { 'x-apikey': API_KEY } },
    ]);
  });

  test('a guest’s report has no user', async () => {
    await createReporter()(new Error('Failure'), null);

    expect(getReports()[0].details).not.toHaveProperty('user');
  });

  test('additional properties of the error are left out', async () => {
    const error = Object.assign(new Error('Failure'), { detail: 'buyer@example.test' });

    await createReporter()(error, 'user-id');

    expect(String(collector.requests[0].body)).not.toContain('buyer@example.test');
  });

  test('a lost connection causes no error', async () => {
    collector.overrides.push(() => 'disconnect');

    await expect(createReporter()(new Error('Failure'), null)).resolves.toBeUndefined();
  });

  test('a burst of errors sends 20 reports', async () => {
    const reportError = createReporter();

    await Promise.all(Array.from({ length: 50 }, () => reportError(new Error('Failure'), null)));

    expect(collector.requests).toHaveLength(20);
  });
});

test('the report of a failed request holds the error, the machine and the user id', async () => {
  const errorReporter = createServerAdapter();
  const marketplace = await startMarketplace({
    settings: { logLevel: 'silent' },
    overridePorts: () => ({ errorReporter }),
  });
  onTestFinished(marketplace.stop);
  const user = await marketplace.createUser();
  await marketplace.context.pool.query('ALTER TABLE payouts RENAME TO missing_payouts');

  await getRefusal(user.call('GET /v1/me/payouts'));
  await errorReporter.flushReports();

  const frame = {
    className: expect.any(String),
    methodName: expect.any(String),
    fileName: expect.any(String),
    lineNumber: expect.any(Number),
    columnNumber: expect.any(Number),
  };
  expect(getReports()).toEqual([
    {
      occurredOn: UTC_TIMESTAMP,
      details: {
        error: {
          className: 'error',
          message: 'relation "payouts" does not exist',
          stackTrace: expect.arrayContaining([frame]),
        },
        user: { identifier: user.id },
        client: { name: 'raygun-node', version: expect.any(String) },
        machineName: hostname(),
        environment: {
          osVersion: expect.any(String),
          architecture: expect.any(String),
          cpu: expect.any(String),
          processorCount: expect.any(Number),
          totalPhysicalMemory: expect.any(Number),
          availablePhysicalMemory: expect.any(Number),
          utcOffset: expect.any(Number),
        },
        breadcrumbs: [],
        tags: [],
        version: '',
      },
    },
  ]);
});

describe('the app’s report', () => {
  const createError = (stack, message = 'Failure') =>
    Object.assign(new TypeError(message), { stack });

  test.each([
    ['Hermes on Android', 'index.android.bundle', '    at placeBid (address at FILE:1:4821)'],
    ['Hermes on iOS', '/var/App.app/main.jsbundle', '    at placeBid (address at FILE:1:4821)'],
    ['Chrome', 'https://numbers.example.test/main.js', '    at placeBid (FILE:1:4821)'],
    ['Safari', 'https://numbers.example.test/main.js', 'placeBid@FILE:1:4821'],
  ])('from %s holds the error and the user id', async (_engine, fileName, frameLine) => {
    const error = createError(`TypeError: Failure\n${frameLine.replace('FILE', fileName)}`);

    await createAppReporter()(error, 'user-id');

    const stackTrace = [{ methodName: 'placeBid', fileName, lineNumber: 1, columnNumber: 4821 }];
    expect(getReports()).toEqual([
      {
        occurredOn: UTC_TIMESTAMP,
        details: {
          error: { className: 'TypeError', message: 'Failure', stackTrace },
          user: { identifier: 'user-id' },
        },
      },
    ]);
  });

  test('has a line number even if the error has no stack', async () => {
    await createAppReporter()(createError(undefined), null);

    expect(getReports()[0].details.error.stackTrace).toMatchObject([{ lineNumber: 0 }]);
  });

  test('does not parse the message as a frame', async () => {
    const stack = 'TypeError: Ended at 10:30\n    at render (/main.js:1:2)';

    await createAppReporter()(createError(stack, 'Ended at 10:30'), null);

    expect(getReports()[0].details.error.stackTrace).toMatchObject([{ methodName: 'render' }]);
  });

  test('stays under Raygun’s limit of 128 KB', async () => {
    const stack = '    at render (/main.js:1:2)\n'.repeat(10_000);

    await createAppReporter()(createError(stack, 'خ'.repeat(200_000)), null);

    expect(collector.requests[0].body.length).toBeLessThan(128_000);
  });
});
