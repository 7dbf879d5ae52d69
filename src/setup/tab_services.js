export function createTabServices() {
  return {};
}
