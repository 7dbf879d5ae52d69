import {
  createNumberedName,
  createSlug,
  normalizeTitle,
  sanitizeFileName,
} from '../../../src/formats/notes/note_names';

it.each([
  ['Verse idea', 'verse-idea'],
  ['Waltz in 6/8: D/F#?', 'waltz-in-6-8-d-f'],
  ['Don’t close the cafe\u0301', 'dont-close-the-caf\u00E9'],
  ['Тихая река', 'тихая-река'],
  ['बारिश की रात', 'बारिश-की-रात'],
  ['../up', 'up'],
  ['🌧️🎸', 'note'],
])('gives the title %s the slug %s', (title, slug) => {
  expect(createSlug(title)).toBe(slug);
});

it('cuts a slug at a whole character within 200 bytes', () => {
  expect(createSlug('雨'.repeat(120))).toBe('雨'.repeat(66));
});

it('keeps the number of a name that is at both limits', () => {
  expect(createNumberedName('я'.repeat(120), 12)).toEqual({
    title: `${'я'.repeat(117)} 12`,
    fileName: `${'я'.repeat(98)}-12.md`,
  });
});

it('turns a pasted title into one line', () => {
  expect(normalizeTitle(' Low\r\nTide\t', 0)).toBe('Low Tide');
});

it('cuts a title at 120 characters, not inside an emoji', () => {
  expect(normalizeTitle('🎸'.repeat(130), 0)).toBe('🎸'.repeat(120));
});

it.each([
  ['Low Tide.MD', 'Low Tide.MD'],
  ['../up.md', '-up.md'],
  ['.md', 'note.md'],
  ['lyrics', 'lyrics.md'],
])('sanitizes the file name %s to %s', (fileName, expected) => {
  expect(sanitizeFileName(fileName)).toBe(expected);
});
