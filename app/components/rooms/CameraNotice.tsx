import {useAppTranslation} from '../../hooks/useAppTranslation';
import type {useCameraAccess} from '../../hooks/useCameraAccess';
import {Card} from '../common/Card';
import {ListRow} from '../common/ListRow';

/** Says why there is no scanner, and leads to the permission when that is the cause. */
export function CameraNotice({
  camera,
}: {
  camera: ReturnType<typeof useCameraAccess>;
}) {
  const t = useAppTranslation('rooms');
  const isDenied = camera.status === 'denied';
  return (
    <Card>
      {camera.status === 'unavailable' ? (
        <ListRow
          icon="videocam-off-outline"
          tone="neutral"
          title={t('join.cameraUnavailable')}
        />
      ) : (
        <ListRow
          icon="camera-outline"
          title={t('join.scanTitle')}
          description={t(
            isDenied ? 'join.cameraDenied' : 'join.cameraUndetermined',
          )}
          onPress={
            isDenied ? camera.openSystemSettings : camera.requestPermission
          }
        />
      )}
    </Card>
  );
}
