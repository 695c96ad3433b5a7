import type { Point } from '../graphics/geometry';

/** Velocity is averaged over this time, and a finger that rested for as long has none. */
const VELOCITY_WINDOW_MS = 100;

/** How far the touches moved since the previous sample. */
export interface MotionSample extends Point {
  timeMs: number;
}

/** Keeps the samples within the window, and always the previous one, because frames can be dropped. */
export function appendSample(samples: MotionSample[], sample: MotionSample): MotionSample[] {
  'worklet';
  return samples
    .filter(({ timeMs }, index) => sample.timeMs - timeMs < VELOCITY_WINDOW_MS || index === samples.length - 1)
    .concat(sample);
}

/** Returns the velocity at `timeMs`, in dp per millisecond. */
export function getVelocity(samples: MotionSample[], timeMs: number): Point {
  'worklet';
  const velocity = { x: 0, y: 0 };
  if (samples.length === 0) return velocity;
  const lastTimeMs = samples[samples.length - 1].timeMs;
  const durationMs = lastTimeMs - samples[0].timeMs;
  if (durationMs === 0 || timeMs - lastTimeMs >= VELOCITY_WINDOW_MS) return velocity;
  for (const sample of samples.slice(1)) {
    velocity.x += sample.x / durationMs;
    velocity.y += sample.y / durationMs;
  }
  return velocity;
}
