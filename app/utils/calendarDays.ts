/** Returns local midnight of the day that is `dayOffset` days from `time`. A day is not always 24 hours. */
export function getDayStart(time: number, dayOffset = 0): number {
  const date = new Date(time);
  return new Date(
    date.getFullYear(),
    date.getMonth(),
    date.getDate() + dayOffset,
  ).getTime();
}
