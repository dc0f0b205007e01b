import type {IconName} from '../components/common/Icon';
import {useAppSelector} from '../redux/hooks';
import {useAppTranslation} from './useAppTranslation';

export interface NoticeLine {
  icon: IconName;
  text: string;
}

/** Returns the lines of the visitor's opening notice, which are both shown and read aloud. */
export function useVisitorNoticeLines(): NoticeLine[] {
  const t = useAppTranslation('session');
  const recording = useAppSelector(state => state.session.recording.B);

  const lines: NoticeLine[] = [
    {icon: 'language', text: t('notice.automatic')},
    {icon: 'cloud-outline', text: t('notice.outsideServices')},
  ];
  if (recording === 'declined') {
    lines.push({icon: 'mic-off-outline', text: t('notice.audioDeclined')});
  } else if (recording !== 'unavailable') {
    lines.push({icon: 'mic-outline', text: t('notice.audioMayBeSaved')});
  }
  return lines;
}
