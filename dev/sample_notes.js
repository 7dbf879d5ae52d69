export async function loadSampleNotes() {}
