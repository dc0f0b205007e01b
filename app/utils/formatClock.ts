function padNumber(value: number, length: number): string {
  return String(value).padStart(length, '0');
}

/** Formats a duration as `m:ss`, or `h:mm:ss` from one hour. */
export function formatClock(durationMs: number, minuteDigitCount = 1): string {
  const totalSeconds = Math.max(0, Math.floor(durationMs / 1000));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padNumber(totalSeconds % 60, 2);
  return hours > 0
    ? `${hours}:${padNumber(minutes, 2)}:${seconds}`
    : `${padNumber(minutes, minuteDigitCount)}:${seconds}`;
}
