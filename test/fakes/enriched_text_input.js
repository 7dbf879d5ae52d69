export function createFakeEnrichedTextInput() {
  return () => null;
}
