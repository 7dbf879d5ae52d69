/** How many files are read at once during background indexing. */
export const BATCH_SIZE = 30;

/** Resolves in a later task, after pending input and rendering. */
export function yieldToEventLoop() {
  return new Promise(resolve => setTimeout(resolve, 0));
}
