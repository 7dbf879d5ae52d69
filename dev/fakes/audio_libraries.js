export function createBrowserAudioLibraries() {
  return {};
}
