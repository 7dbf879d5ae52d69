/** Returns "1 note" or "3 notes" for a `noun` with a regular plural. */
export function formatCount(count, noun) {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}
