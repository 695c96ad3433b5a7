import { AbortError } from './abort';
import { TimeSlicer } from './TimeSlicer';

const yieldToEventLoop = () => Promise.resolve();

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('expires a slice after 30 ms', () => {
  const timeSlicer = new TimeSlicer(yieldToEventLoop);

  jest.advanceTimersByTime(30);

  expect(timeSlicer.isSliceExpired()).toBe(true);
});

it('gives the next slice its full duration', async () => {
  const timeSlicer = new TimeSlicer(yieldToEventLoop);
  jest.advanceTimersByTime(30);

  await timeSlicer.startNextSlice();
  jest.advanceTimersByTime(29);

  expect(timeSlicer.isSliceExpired()).toBe(false);
});

it('expires the slice as soon as the signal is aborted', () => {
  const controller = new AbortController();
  const timeSlicer = new TimeSlicer(yieldToEventLoop, controller.signal);

  controller.abort();

  expect(timeSlicer.isSliceExpired()).toBe(true);
});

it('starts no slice after the signal is aborted', async () => {
  const controller = new AbortController();
  controller.abort();

  await expect(new TimeSlicer(yieldToEventLoop, controller.signal).startNextSlice()).rejects.toThrow(AbortError);
});
