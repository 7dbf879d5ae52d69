import dayjs from 'dayjs';

const RECENT_DAY_COUNT = 7;
// A 12-hour time with AM or PM reads the same in every region.
const TIME_FORMAT = 'h:mm A';

/**
 * Returns the period that contains `timestamp`: its `heading`, the `format` of
 * a date under that heading, and its `start`. A future time counts as today.
 */
export function getPeriod(timestamp, now = Date.now()) {
  const today = dayjs(now).startOf('day');
  const recentPeriod = [
    {heading: 'Today', format: TIME_FORMAT, start: today.valueOf()},
    {
      heading: 'Yesterday',
      format: TIME_FORMAT,
      start: today.subtract(1, 'day').valueOf(),
    },
    {
      heading: `Previous ${RECENT_DAY_COUNT} days`,
      format: 'dddd',
      start: today.subtract(RECENT_DAY_COUNT, 'day').valueOf(),
    },
  ].find(({start}) => timestamp >= start);
  if (recentPeriod) {
    return recentPeriod;
  }
  const month = dayjs(timestamp).startOf('month');
  const isWithinYear = today.startOf('month').diff(month, 'month') < 12;
  return {
    heading: month.format(isWithinYear ? 'MMMM' : 'MMMM YYYY'),
    format: isWithinYear ? 'D MMM' : 'D MMM YYYY',
    start: month.valueOf(),
  };
}

/** Returns "9:41 AM", "Friday" or "28 Dec", for a row under its period's heading. */
export function formatRowDate(timestamp, now = Date.now()) {
  return dayjs(timestamp).format(getPeriod(timestamp, now).format);
}

/** Returns "Today, 9:41 AM", "Yesterday, 9:41 AM" or "28 Dec 2026, 9:41 AM". */
export function formatEditedAt(timestamp, now = Date.now()) {
  const {heading, format} = getPeriod(timestamp, now);
  const date = dayjs(timestamp);
  const day = format === TIME_FORMAT ? heading : date.format('D MMM YYYY');
  return `${day}, ${date.format(TIME_FORMAT)}`;
}
