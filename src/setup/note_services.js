export function createNoteServices() {
  return {};
}

export async function startNoteServices() {}
