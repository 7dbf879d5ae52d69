/** Formats `durationMs` as m:ss, truncated to `fractionDigits` decimals. */
export function formatDuration(durationMs, fractionDigits = 0) {
  const wholeMs = Math.round(durationMs);
  const minutes = Math.floor(wholeMs / 60000);
  const seconds = String(Math.floor(wholeMs / 1000) % 60).padStart(2, '0');
  const fraction = String(wholeMs % 1000)
    .padStart(3, '0')
    .slice(0, fractionDigits);
  return `${minutes}:${seconds}${fraction && `.${fraction}`}`;
}

/** Formats a recording's length to the nearest second, and never as 0:00. */
export function formatLength(durationMs) {
  return formatDuration(Math.max(Math.round(durationMs / 1000), 1) * 1000);
}
