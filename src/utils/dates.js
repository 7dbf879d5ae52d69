import dayjs from 'dayjs';

const RECENT_DAY_COUNT = 7;

export function getStartOfToday() {
  return dayjs().startOf('day').valueOf();
}

/** Counts calendar days. A future `timestamp` counts as today. */
function countDaysAgo(timestamp, now) {
  const day = dayjs(timestamp).startOf('day');
  return Math.max(dayjs(now).startOf('day').diff(day, 'day'), 0);
}

// Unlike dayjs, the platform knows whether the user's clock has 12 or 24 hours.
function formatTime(timestamp) {
  return new Date(timestamp).toLocaleTimeString(undefined, {
    hour: 'numeric',
    minute: '2-digit',
  });
}

/** Tells whether the name of the month identifies it without a year. */
function isMonthUnambiguous(timestamp, now) {
  return !dayjs(timestamp).isBefore(dayjs(now).subtract(11, 'month'), 'month');
}

/** Returns "Today", "Yesterday", "Previous 7 days", "December" or "May 2025". */
export function formatDateHeading(timestamp, now = Date.now()) {
  const dayCount = countDaysAgo(timestamp, now);
  if (dayCount <= 1) {
    return dayCount === 0 ? 'Today' : 'Yesterday';
  }
  if (dayCount <= RECENT_DAY_COUNT) {
    return `Previous ${RECENT_DAY_COUNT} days`;
  }
  return dayjs(timestamp).format(
    isMonthUnambiguous(timestamp, now) ? 'MMMM' : 'MMMM YYYY',
  );
}

/** Returns "9:41", "Friday" or "28 Dec", to show under formatDateHeading. */
export function formatRowDate(timestamp, now = Date.now()) {
  const dayCount = countDaysAgo(timestamp, now);
  if (dayCount <= 1) {
    return formatTime(timestamp);
  }
  // Seven days ago has today's weekday.
  if (dayCount < RECENT_DAY_COUNT) {
    return dayjs(timestamp).format('dddd');
  }
  return dayjs(timestamp).format(
    isMonthUnambiguous(timestamp, now) ? 'D MMM' : 'D MMM YYYY',
  );
}

/** Returns "Today, 9:41", "Yesterday, 9:41" or "28 Dec 2026, 9:41". */
export function formatEditedAt(timestamp, now = Date.now()) {
  const day =
    countDaysAgo(timestamp, now) <= 1
      ? formatDateHeading(timestamp, now)
      : dayjs(timestamp).format('D MMM YYYY');
  return `${day}, ${formatTime(timestamp)}`;
}
