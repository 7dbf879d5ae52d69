export const NOTE_ID = '0b0e7a52-3c1d-4f6e-9a55-1f2d3c4b5a69';
export const RECORDING_ID = '7c9e6679-7425-40de-944b-e07fc1f90ae7';
export const TAB_ID = '3f2b8c1e-5d4a-4b7c-8e9f-0a1b2c3d4e5f';

export const AUDIO_PATH = `media/${RECORDING_ID}.m4a`;
export const METADATA_PATH = `media/${RECORDING_ID}.audio.json`;
export const TAB_PATH = `media/${TAB_ID}.tab.json`;
