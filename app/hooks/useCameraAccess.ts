import {useCallback, useEffect, useState} from 'react';
import {useServices} from '../context/ServicesContext';
import type {PermissionStatus} from '../types/permission';

/** `unavailable`: the phone has no back camera, or the camera has failed. */
export type CameraStatus = PermissionStatus | 'checking' | 'unavailable';

/** Tracks whether the scanner can run, and checks again whenever the app returns to the foreground. */
export function useCameraAccess({promptsAtOnce}: {promptsAtOnce: boolean}) {
  const {permissions, isAppInForeground} = useServices();
  const [status, setStatus] = useState<CameraStatus>('checking');
  const [isInForeground, setIsInForeground] = useState(true);
  const reportUnavailable = useCallback(() => setStatus('unavailable'), []);

  useEffect(() => {
    async function resolvePermission() {
      const current = await permissions.getStatus('camera');
      return current === 'undetermined' && promptsAtOnce
        ? permissions.request('camera')
        : current;
    }

    return isAppInForeground.subscribe(isNowInForeground => {
      setIsInForeground(isNowInForeground);
      if (isNowInForeground) {
        resolvePermission().then(setStatus, reportUnavailable);
      }
    });
  }, [isAppInForeground, permissions, promptsAtOnce, reportUnavailable]);

  return {
    status,
    isInForeground,
    reportUnavailable,
    requestPermission: () =>
      permissions.request('camera').then(setStatus, reportUnavailable),
    openSystemSettings: () => permissions.openSystemSettings(),
  };
}
