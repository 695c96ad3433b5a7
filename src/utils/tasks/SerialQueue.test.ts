import { setImmediate } from 'node:timers/promises';
import { AbortError } from './abort';
import { SerialQueue } from './SerialQueue';

it('starts a task only after the earlier one has ended', async () => {
  const queue = new SerialQueue();
  const endedTasks: string[] = [];

  queue.runTask(() => setImmediate().then(() => endedTasks.push('slow')));
  await queue.runTask(async () => endedTasks.push('fast'));

  expect(endedTasks).toEqual(['slow', 'fast']);
});

it('continues after a task fails', async () => {
  const queue = new SerialQueue();
  await expect(queue.runTask(() => Promise.reject(new Error('disk full')))).rejects.toThrow('disk full');

  expect(await queue.runTask(async () => 'saved')).toBe('saved');
});

it('rejects an aborted task without waiting for the running one', async () => {
  const queue = new SerialQueue();
  const controller = new AbortController();
  queue.runTask(() => new Promise(() => undefined));
  const waitingTask = queue.runTask(async () => 'saved', controller.signal);

  controller.abort();

  await expect(waitingTask).rejects.toThrow(AbortError);
});
