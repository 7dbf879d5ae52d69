export function createFakeShareLibraries() {
  return {};
}
