/** Unlike `push(...elements)`, this cannot overflow the stack. */
export function appendAll<T>(target: T[], elements: readonly T[]): void {
  for (let index = 0; index < elements.length; index++) target.push(elements[index]);
}
