const TIMEOUT_MS = 30_000;

/** Repeats `assertion` until it passes, for a state that an animation reaches. Each run is a browser round trip. */
export async function waitForAssertion(assertion: () => Promise<void>) {
  const deadlineMs = Date.now() + TIMEOUT_MS;
  for (;;) {
    try {
      return await assertion();
    } catch (error) {
      if (Date.now() > deadlineMs) throw error;
    }
  }
}
