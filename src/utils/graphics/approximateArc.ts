import type { Point } from './geometry';
import type { Path } from './path';

/** Returns one cubic curve for each quarter turn or less. */
export function approximateArc(center: Point, radius: number, startAngle: number, sweepAngle: number): Path {
  const curveCount = Math.max(Math.ceil(Math.abs(sweepAngle) / (Math.PI / 2) - 0.01), 1);
  const step = sweepAngle / curveCount;
  const handleLength = (4 / 3) * Math.tan(step / 4) * radius;
  const path: Path = [];
  let cosine = Math.cos(startAngle);
  let sine = Math.sin(startAngle);
  for (let curveNumber = 1; curveNumber <= curveCount; curveNumber++) {
    const x1 = center.x + radius * cosine - handleLength * sine;
    const y1 = center.y + radius * sine + handleLength * cosine;
    cosine = Math.cos(startAngle + step * curveNumber);
    sine = Math.sin(startAngle + step * curveNumber);
    const x = center.x + radius * cosine;
    const y = center.y + radius * sine;
    path.push({ type: 'cubic', x1, y1, x2: x + handleLength * sine, y2: y - handleLength * cosine, x, y });
  }
  return path;
}
