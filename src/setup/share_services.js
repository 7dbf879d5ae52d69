export function createShareServices() {
  return {};
}

export async function startShareServices() {}
