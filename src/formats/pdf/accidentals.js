// The fonts lack these signs, which chord names use. Each is a filled SVG path
// with its origin on the baseline. Lengths are in ACCIDENTAL_UNITS_PER_EM.

export const ACCIDENTAL_UNITS_PER_EM = 100;

export const ACCIDENTALS = new Map([
  [
    '♯',
    {
      advanceWidth: 52,
      path:
        'M15 -69h5.5V10H15zM31.5 -74H37V5h-5.5z' +
        'M6 -45L46 -57v11L6 -34zM6 -18L46 -30v11L6 -7z',
    },
  ],
  [
    '♭',
    {
      advanceWidth: 47,
      path:
        'M8 -76h6V-38C24 -49 42 -46 42 -30C42 -16 24 -7 8 2z' +
        'M14 -30V-8C23 -15 31 -22 31 -30C31 -40 20 -39 14 -30z',
    },
  ],
  [
    '♮',
    {
      advanceWidth: 44,
      path:
        'M8 -74h5.5V-48L36 -54V10h-5.5V-16L8 -10z' +
        'M13.5 -37V-22L30.5 -27V-42z',
    },
  ],
]);
