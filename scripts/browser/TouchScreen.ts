import type { CDPSession, Locator } from 'playwright-core';
import { getRectCenter, type Point } from '../../src/utils/graphics/geometry';
import { setTimeout as sleep } from 'node:timers/promises';

const STEPS_PER_SEGMENT = 8;
const LONG_PRESS_MS = 700;
/** A finger that rests this long before it lifts starts no inertia. */
const REST_MS = 150;

function interpolatePoint(from: Point, to: Point, fraction: number): Point {
  return { x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction };
}

/** Real touch input, with several fingers, through the Chrome DevTools Protocol. Points are in CSS pixels. */
export class TouchScreen {
  constructor(private readonly session: CDPSession) {}

  async tapPoint(point: Point): Promise<void> {
    await Promise.all([this.dispatchTouches('touchStart', [point]), this.dispatchTouches('touchEnd', [])]);
  }

  async doubleTapPoint(point: Point): Promise<void> {
    await this.tapPoint(point);
    await this.tapPoint(point);
  }

  async longPressElement(locator: Locator): Promise<void> {
    await locator.tap({ trial: true });
    await this.dispatchTouches('touchStart', [getRectCenter((await locator.boundingBox())!)]);
    await sleep(LONG_PRESS_MS);
    await this.dispatchTouches('touchEnd', []);
  }

  /** Moves one finger through `points`, and rests before lifting it. */
  dragFinger(...points: Point[]): Promise<void> {
    return this.moveFingers(
      points.map(point => [point]),
      REST_MS,
    );
  }

  /** Lifts the finger while it still moves. */
  swipeFinger(from: Point, to: Point): Promise<void> {
    return this.moveFingers([[from], [to]], 0);
  }

  /** Changes the distance between two fingers that lie left and right of `center`. */
  pinchFingers(center: Point, startDistance: number, endDistance: number): Promise<void> {
    const getFingers = (distance: number): Point[] =>
      [-1, 1].map(side => ({ x: center.x + (side * distance) / 2, y: center.y }));
    return this.moveFingers([getFingers(startDistance), getFingers(endDistance)], REST_MS);
  }

  /** `fingers` lists every finger that is down after the event. */
  async dispatchTouches(type: 'touchStart' | 'touchMove' | 'touchEnd', fingers: Point[]): Promise<void> {
    await this.session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: fingers.map(({ x, y }, id) => ({ x, y, id })),
    });
  }

  private async moveFingers(keyframes: Point[][], restMs: number): Promise<void> {
    await this.dispatchTouches('touchStart', keyframes[0]);
    for (let index = 1; index < keyframes.length; index++) {
      for (let step = 1; step <= STEPS_PER_SEGMENT; step++) {
        const fingers = keyframes[index].map((to, fingerIndex) =>
          interpolatePoint(keyframes[index - 1][fingerIndex], to, step / STEPS_PER_SEGMENT),
        );
        await this.dispatchTouches('touchMove', fingers);
      }
    }
    await sleep(restMs);
    await this.dispatchTouches('touchEnd', []);
  }
}
