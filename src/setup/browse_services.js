export function createBrowseServices() {
  return {};
}
