/** Returns a listener that calls `listener` only when the value differs from the previous one. */
export function skipRepeats(
  listener: (value: boolean) => void,
): (value: boolean) => void {
  let previousValue: boolean | undefined;
  return value => {
    if (value !== previousValue) {
      previousValue = value;
      listener(value);
    }
  };
}
