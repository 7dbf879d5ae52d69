// `inactive` is for waveforms and strings, never text. `danger` is for
// recording, deletion and errors.
export const PALETTES = {
  light: {
    background: '#FAF7F1',
    surface: '#FFFFFF',
    fill: '#F0EBE1',
    border: '#E7E0D3',
    inactive: '#C4BDAF',
    text: '#22252B',
    textSecondary: '#61666F',
    accent: '#A94A08',
    accentTint: '#FBEBD9',
    onAccent: '#FFFFFF',
    danger: '#C42B2B',
  },
  dark: {
    background: '#151A22',
    surface: '#1F2631',
    fill: '#2A3340',
    border: '#2F3947',
    inactive: '#566173',
    text: '#EDEFF2',
    textSecondary: '#A3ACB9',
    accent: '#FFA64D',
    accentTint: '#382C20',
    onAccent: '#151A22',
    danger: '#FF7A73',
  },
};
