export function createBrowserShareLibraries() {
  return {};
}
