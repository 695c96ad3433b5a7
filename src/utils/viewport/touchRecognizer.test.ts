import {
  handleTouchesCancel,
  handleTouchesDown,
  handleTouchesMove,
  handleTouchesUp,
  IDLE_TOUCH_STATE,
} from './touchRecognizer';

/** Each event comes 10 ms after the previous one. Touches are given as their id and coordinates. */
function createRecognizer({ hasTool = false, isStylus = false } = {}) {
  const listener = {
    onPress: jest.fn(() => hasTool),
    onToolMove: jest.fn(),
    onToolUp: jest.fn(),
    onToolCancel: jest.fn(),
    onTransformStart: jest.fn(),
    onTransform: jest.fn(),
    onRelease: jest.fn(),
    onTap: jest.fn(),
    onSecondPress: jest.fn(),
    onDoubleTap: jest.fn(),
  };
  let state = IDLE_TOUCH_STATE;
  let timeMs = 0;
  const createSender =
    (handleTouches: typeof handleTouchesDown) =>
    (id: number, x = 0, y = 0) => {
      timeMs += 10;
      state = handleTouches(state, { changedTouches: [{ id, x, y }], isStylus, timeMs }, listener);
    };
  return {
    listener,
    sendDown: createSender(handleTouchesDown),
    sendMove: createSender(handleTouchesMove),
    sendUp: createSender(handleTouchesUp),
    sendCancel: () => (state = handleTouchesCancel(state, listener)),
    advanceTime: (durationMs: number) => (timeMs += durationMs),
    getReleaseVelocity: () => listener.onRelease.mock.lastCall[0].velocity,
  };
}

describe('taps', () => {
  it('recognizes a tap despite a small movement', () => {
    const { listener, sendDown, sendMove, sendUp } = createRecognizer();

    sendDown(0, 100);
    sendMove(0, 104);
    sendUp(0);

    expect(listener.onTap).toHaveBeenCalledTimes(1);
    expect(listener.onTransform).not.toHaveBeenCalled();
  });

  it('does not recognize a long press as a tap', () => {
    const { listener, sendDown, sendUp, advanceTime } = createRecognizer();

    sendDown(0);
    advanceTime(600);
    sendUp(0);

    expect(listener.onTap).not.toHaveBeenCalled();
  });

  it.each([
    { delayMs: 100, x: 20, expectedCount: 1 },
    { delayMs: 400, x: 20, expectedCount: 0 },
    { delayMs: 100, x: 200, expectedCount: 0 },
  ])(
    'counts $expectedCount double taps for a second tap $x dp away after $delayMs ms',
    ({ delayMs, x, expectedCount }) => {
      const { listener, sendDown, sendUp, advanceTime } = createRecognizer();
      sendDown(0);
      sendUp(0);

      advanceTime(delayMs);
      sendDown(0, x);
      sendUp(0);

      expect(listener.onDoubleTap).toHaveBeenCalledTimes(expectedCount);
    },
  );

  it('zooms with one finger when the second tap drags', () => {
    const { listener, sendDown, sendMove, sendUp } = createRecognizer();
    sendDown(0);
    sendUp(0);

    sendDown(0);
    sendMove(0, 0, 200);

    expect(listener.onTransform.mock.lastCall).toMatchObject([{ scaleFactor: 4, translation: { x: 0, y: 0 } }]);
  });
});

describe('pan and pinch', () => {
  it('reports a pinch relative to where the second finger went down', () => {
    const { listener, sendDown, sendMove } = createRecognizer();
    sendDown(0, 100);
    sendDown(1, 200);

    sendMove(1, 400);

    expect(listener.onTransform).toHaveBeenLastCalledWith({
      origin: { x: 150, y: 0 },
      translation: { x: 100, y: 0 },
      scaleFactor: 3,
      isPinch: true,
    });
  });

  it('pans on from the remaining finger without a jump', () => {
    const { listener, sendDown, sendMove, sendUp } = createRecognizer();
    sendDown(0, 100);
    sendDown(1, 200);

    sendUp(0);
    sendMove(1, 205);

    expect(listener.onTransform.mock.lastCall).toMatchObject([{ translation: { x: 5, y: 0 }, isPinch: false }]);
  });

  it.each([
    { restMs: 0, expectedVelocityX: 2 },
    { restMs: 100, expectedVelocityX: 0 },
  ])('releases at velocity $expectedVelocityX after a rest of $restMs ms', ({ restMs, expectedVelocityX }) => {
    const { sendDown, sendMove, sendUp, advanceTime, getReleaseVelocity } = createRecognizer();
    sendDown(0);
    for (const x of [20, 40, 60]) sendMove(0, x);

    advanceTime(restMs);
    sendUp(0);

    expect(getReleaseVelocity()).toEqual({ x: expectedVelocityX, y: 0 });
  });

  it('does not fling when the fingers of a pinch lift one after the other', () => {
    const { sendDown, sendMove, sendUp, getReleaseVelocity } = createRecognizer();
    sendDown(0, 100);
    sendDown(1, 200);
    sendMove(1, 300);

    sendUp(0);
    sendMove(1, 330);
    sendUp(1);

    expect(getReleaseVelocity()).toEqual({ x: 0, y: 0 });
  });
});

describe('tool', () => {
  it('gives a claimed tap to the tool alone', () => {
    const { listener, sendDown, sendUp } = createRecognizer({ hasTool: true });

    sendDown(0, 5, 6);
    sendUp(0);

    expect(listener.onToolUp).toHaveBeenCalledWith({ x: 5, y: 6 }, true);
    expect(listener.onTap).not.toHaveBeenCalled();
  });

  it('cancels the tool for the rest of the gesture when a second finger goes down', () => {
    const { listener, sendDown, sendMove, sendUp } = createRecognizer({ hasTool: true });
    sendDown(0);

    sendDown(1, 100);
    sendUp(1);
    sendMove(0, 50);
    sendUp(0);

    expect(listener.onToolCancel).toHaveBeenCalledTimes(1);
    expect(listener.onToolMove).not.toHaveBeenCalled();
    expect(listener.onToolUp).not.toHaveBeenCalled();
  });

  it('ignores a palm while a stylus draws', () => {
    const { listener, sendDown, sendMove, sendUp } = createRecognizer({ hasTool: true, isStylus: true });
    sendDown(0);

    sendDown(1, 300);
    sendMove(1, 320);
    sendMove(0, 50);
    sendUp(0);

    expect(listener.onToolMove.mock.calls).toEqual([[{ x: 50, y: 0 }]]);
    expect(listener.onToolUp).toHaveBeenCalledWith({ x: 50, y: 0 }, false);
  });

  it('cancels the tool when the system takes the touch', () => {
    const { listener, sendDown, sendCancel } = createRecognizer({ hasTool: true });
    sendDown(0);

    sendCancel();

    expect(listener.onToolCancel).toHaveBeenCalledTimes(1);
  });
});
