import { yieldToEventLoop } from './yieldToEventLoop';

it('resolves only when the scheduler is idle', async () => {
  globalThis.requestIdleCallback = jest.fn();
  const onResolved = jest.fn();
  const yieldPromise = yieldToEventLoop().then(onResolved);
  await new Promise(resolve => setTimeout(resolve));
  expect(onResolved).not.toHaveBeenCalled();

  const [runIdleCallback] = globalThis.requestIdleCallback.mock.lastCall;
  runIdleCallback();
  await yieldPromise;

  expect(onResolved).toHaveBeenCalled();
});
