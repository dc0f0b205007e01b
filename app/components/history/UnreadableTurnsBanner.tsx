import {useAppTranslation} from '../../hooks/useAppTranslation';
import {Banner} from '../common/Banner';

export function UnreadableTurnsBanner({count}: {count: number}) {
  const t = useAppTranslation('history');
  return (
    count > 0 && (
      <Banner tone="warning" message={t('unreadable.turns', {count})} />
    )
  );
}
