import {useAppTranslation} from '../../hooks/useAppTranslation';
import {useAppDispatch} from '../../redux/hooks';
import {retryTranslation} from '../../redux/thunks/sessionThunks';
import {COMPACT_FONT_SCALE} from '../../theme/typography';
import type {SessionTurn} from '../../types/session';
import {Chip} from '../common/Chip';
import {PillButton} from '../common/PillButton';

/** Marks a turn whose text was changed after somebody may have read it. */
export function RevisionChip({turn}: {turn: SessionTurn}) {
  const t = useAppTranslation('session');
  const revision = turn.revisions.at(-1);
  return (
    revision && (
      <Chip
        tone="warning"
        icon="create-outline"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        label={t(`turn.${revision.kind}`)}
      />
    )
  );
}

export function TranslatingChip({turn}: {turn: SessionTurn}) {
  const t = useAppTranslation('session');
  return (
    turn.translationStatus === 'pending' && (
      <Chip
        tone="neutral"
        icon="language"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        label={t('turn.translating')}
      />
    )
  );
}

export function RetryTranslationButton({turn}: {turn: SessionTurn}) {
  const t = useAppTranslation('session');
  const dispatch = useAppDispatch();
  return (
    turn.translationStatus === 'failed' && (
      <PillButton
        tone="danger"
        icon="refresh"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        label={t('turn.translationFailed')}
        onPress={() => dispatch(retryTranslation(turn.id))}
      />
    )
  );
}
