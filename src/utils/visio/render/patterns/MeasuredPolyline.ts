import { getDistance, interpolatePoints, type Point } from '../../../graphics/geometry';
import { offsetPolyline } from '../geometry/polyline';

/** Locates points by their distance along a polyline of at least two points, and their offset to the right of it. */
export class MeasuredPolyline {
  readonly length: number;
  private readonly vertexDistances: number[] = [0];
  private readonly unitOffsetVertices: Point[];

  constructor(private readonly vertices: readonly Point[]) {
    for (let index = 1; index < vertices.length; index++) {
      this.vertexDistances.push(this.vertexDistances[index - 1] + getDistance(vertices[index - 1], vertices[index]));
    }
    this.length = this.vertexDistances[vertices.length - 1];
    this.unitOffsetVertices = offsetPolyline(vertices, 1);
  }

  getPoint(distance: number, offset: number = 0): Point {
    const index = this.findEdgeIndex(distance);
    const start = this.vertices[index];
    const end = this.vertices[index + 1];
    const edgeLength = this.vertexDistances[index + 1] - this.vertexDistances[index];
    const { x, y } = interpolatePoints(start, end, (distance - this.vertexDistances[index]) / edgeLength);
    return { x: x - ((end.y - start.y) * offset) / edgeLength, y: y + ((end.x - start.x) * offset) / edgeLength };
  }

  /** Bends a polyline whose x is the distance and whose y is the offset, and adds a point at each corner it passes. */
  bendPolyline(points: readonly Point[]): Point[] {
    const bentPoints: Point[] = [];
    points.forEach((point, pointIndex) => {
      const previous = points[pointIndex - 1] ?? point;
      const lastEdgeIndex = this.findEdgeIndex(point.x);
      for (let edgeIndex = this.findEdgeIndex(previous.x); edgeIndex !== lastEdgeIndex;) {
        const vertexIndex = edgeIndex < lastEdgeIndex ? ++edgeIndex : edgeIndex--;
        const ratio = (this.vertexDistances[vertexIndex] - previous.x) / (point.x - previous.x);
        const offset = interpolatePoints(previous, point, ratio).y;
        bentPoints.push(interpolatePoints(this.vertices[vertexIndex], this.unitOffsetVertices[vertexIndex], offset));
      }
      bentPoints.push(this.getPoint(point.x, point.y));
    });
    return bentPoints;
  }

  /** A distance outside the polyline belongs to its first or last edge. */
  private findEdgeIndex(distance: number): number {
    let lowIndex = 0;
    let highIndex = this.vertices.length - 2;
    while (lowIndex < highIndex) {
      const middleIndex = Math.ceil((lowIndex + highIndex) / 2);
      if (this.vertexDistances[middleIndex] <= distance) lowIndex = middleIndex;
      else highIndex = middleIndex - 1;
    }
    return lowIndex;
  }
}
