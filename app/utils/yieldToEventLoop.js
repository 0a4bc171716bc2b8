/** Resolves after pending input and rendering have had a turn. */
export function yieldToEventLoop() {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
