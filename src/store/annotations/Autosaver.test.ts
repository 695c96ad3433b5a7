import { Autosaver, RETRY_DELAY_MS } from './Autosaver';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createAutosaver() {
  const writeChange = jest.fn(async () => undefined);
  return { writeChange, autosaver: new Autosaver(0, writeChange) };
}

it('writes within 2 s while the value keeps changing', async () => {
  const { autosaver, writeChange } = createAutosaver();

  for (let value = 1; value <= 19; value++) {
    autosaver.setValue(value);
    await jest.advanceTimersByTimeAsync(100);
  }

  expect(writeChange).toHaveBeenCalled();
});

it('saves now without a timer', async () => {
  const { autosaver, writeChange } = createAutosaver();
  autosaver.setValue(1);

  await autosaver.saveNow();

  expect(writeChange.mock.calls).toEqual([[{ stored: 0, current: 1 }]]);
});

it('also writes a change that arrives during a write', async () => {
  const { autosaver, writeChange } = createAutosaver();
  writeChange.mockImplementationOnce(async () => void autosaver.setValue(2));

  autosaver.setValue(1);
  await jest.advanceTimersByTimeAsync(2000);

  expect(writeChange).toHaveBeenLastCalledWith({ stored: 1, current: 2 });
});

describe('after a failed write', () => {
  const error = new Error('database or disk is full');

  async function createFailedAutosaver() {
    const { autosaver, writeChange } = createAutosaver();
    writeChange.mockRejectedValueOnce(error);
    autosaver.setValue(1);
    await autosaver.saveNow();
    return { autosaver, writeChange };
  }

  it('reports the error', async () => {
    const { autosaver } = await createFailedAutosaver();

    expect(autosaver.state.getState()).toEqual({ status: 'failed', error });
  });

  it('retries with every change since the last successful write', async () => {
    const { autosaver, writeChange } = await createFailedAutosaver();

    autosaver.setValue(2);
    await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);

    expect(writeChange).toHaveBeenLastCalledWith({ stored: 0, current: 2 });
    expect(autosaver.state.getState()).toEqual({ status: 'saved' });
  });
});
