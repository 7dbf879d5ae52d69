export function createFakeICloudContainer() {
  return {};
}
