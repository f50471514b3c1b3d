import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { throttleTask } from './throttle.ts';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function createCountedTask(task = async () => {}) {
  const counter = { runCount: 0 };
  const requestRun = throttleTask(100, () => {
    counter.runCount++;
    return task();
  });
  return { counter, requestRun };
}

test('the first request runs at once', () => {
  const { counter, requestRun } = createCountedTask();

  requestRun();

  expect(counter.runCount).toBe(1);
});

test('the requests within an interval share one run at its end', async () => {
  const { counter, requestRun } = createCountedTask();

  for (let index = 0; index < 20; index++) requestRun();

  await vi.advanceTimersByTimeAsync(99);
  expect(counter.runCount).toBe(1);
  await vi.runAllTimersAsync();
  expect(counter.runCount).toBe(2);
});

test('a run that outlasts the interval delays the next', async () => {
  const { promise, resolve } = Promise.withResolvers();
  const { counter, requestRun } = createCountedTask(() => promise);

  requestRun();
  requestRun();

  await vi.runAllTimersAsync();
  expect(counter.runCount).toBe(1);
  resolve();
  await vi.runAllTimersAsync();
  expect(counter.runCount).toBe(2);
});
