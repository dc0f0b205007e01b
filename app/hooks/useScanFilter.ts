import {useEffect, useState} from 'react';

/** How long a QR code must be out of view before it counts as a new scan. */
export const RESCAN_INTERVAL_MS = 5000;

/** Returns a handler for every camera frame, which calls `onScan` once for a code that stays in view. */
export function useScanFilter(
  isScanning: boolean,
  onScan: (text: string) => void,
) {
  const [lastSeenTimes] = useState(() => new Map<string, number>());

  // A stopped camera proves nothing about a code having left its view.
  useEffect(() => {
    if (isScanning) {
      lastSeenTimes.forEach((_time, text) =>
        lastSeenTimes.set(text, Date.now()),
      );
    }
  }, [isScanning, lastSeenTimes]);

  return (text: string) => {
    const lastSeenAt = lastSeenTimes.get(text) ?? -Infinity;
    const now = Date.now();
    lastSeenTimes.set(text, now);
    if (now - lastSeenAt >= RESCAN_INTERVAL_MS) {
      onScan(text);
    }
  };
}
