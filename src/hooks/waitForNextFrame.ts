/** Lets a busy state reach the screen before long synchronous work blocks rendering. */
export function waitForNextFrame(): Promise<void> {
  return new Promise(resolve => requestAnimationFrame(() => resolve()));
}
