/** Returns the gray level of a color, from 0 to 255, with the weights that PDF uses to convert RGB to gray. */
export function getLuma(red: number, green: number, blue: number): number {
  return Math.round(0.3 * red + 0.59 * green + 0.11 * blue);
}
