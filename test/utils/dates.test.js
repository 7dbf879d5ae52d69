import {
  formatDateHeading,
  formatEditedAt,
  formatRowDate,
} from '../../src/utils/dates';

// A Sunday. Dates without an offset are local.
const NOW = Date.parse('2027-01-10T12:00');
const TIME = expect.stringMatching(/9.41/);

it.each([
  ['2027-01-10T09:41', 'Today', TIME],
  ['2027-03-01T09:41', 'Today', TIME],
  ['2027-01-09T09:41', 'Yesterday', TIME],
  ['2027-01-08T23:59', 'Previous 7 days', 'Friday'],
  ['2027-01-03T00:00', 'Previous 7 days', '3 Jan'],
  ['2027-01-02T23:59', 'January', '2 Jan'],
  ['2026-12-28T09:41', 'December', '28 Dec'],
  ['2026-01-31T09:41', 'January 2026', '31 Jan 2026'],
])('lists %s under "%s"', (date, expectedHeading, expectedRowDate) => {
  const timestamp = Date.parse(date);

  expect(formatDateHeading(timestamp, NOW)).toBe(expectedHeading);
  expect(formatRowDate(timestamp, NOW)).toEqual(expectedRowDate);
});

it.each([
  ['2027-01-10T09:41', /^Today, 0?9.41/],
  ['2026-12-28T09:41', /^28 Dec 2026, 0?9.41/],
])('formats the edit time %s with its day', (date, expected) => {
  expect(formatEditedAt(Date.parse(date), NOW)).toMatch(expected);
});
