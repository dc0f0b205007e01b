import {useCallback, useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import {useAppTranslation} from '../../hooks/useAppTranslation';
import {useAppDispatch} from '../../redux/hooks';
import {translateBack} from '../../redux/thunks/sessionThunks';
import {RADII} from '../../theme/metrics';
import {AppText} from '../common/AppText';
import {Icon} from '../common/Icon';
import {PillButton} from '../common/PillButton';
import {SentenceText} from '../common/SentenceText';
import {Spinner} from '../common/Spinner';

type Result = {status: 'loading' | 'failed'} | {status: 'done'; text: string};

interface BackTranslationProps {
  turnId: string;
  language: string;
}

export function BackTranslation({turnId, language}: BackTranslationProps) {
  const t = useAppTranslation('session');
  const dispatch = useAppDispatch();
  const {background, border} = useTheme();
  const [result, setResult] = useState<Result>({status: 'loading'});

  const loadTranslation = useCallback(() => {
    setResult({status: 'loading'});
    dispatch(translateBack(turnId)).then(
      text => setResult({status: 'done', text}),
      () => setResult({status: 'failed'}),
    );
  }, [dispatch, turnId]);

  useEffect(loadTranslation, [loadTranslation]);

  return (
    <View
      style={[styles.box, {backgroundColor: background, borderColor: border}]}>
      <View style={styles.label}>
        <Icon name="repeat" size={16} color="textMuted" />
        <AppText variant="captionMedium" color="textMuted">
          {t('check.backTranslation')}
        </AppText>
      </View>
      {result.status === 'loading' && <Spinner />}
      {result.status === 'failed' && (
        <PillButton
          tone="danger"
          icon="refresh"
          label={t('turn.translationFailed')}
          onPress={loadTranslation}
        />
      )}
      {result.status === 'done' && (
        <SentenceText
          variant="header"
          fontSize={19}
          text={result.text}
          language={language}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    alignItems: 'flex-start',
    gap: 4,
    minHeight: 74,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderWidth: 1,
    borderRadius: RADII.input,
  },
  label: {flexDirection: 'row', alignItems: 'center', gap: 8, maxWidth: '100%'},
});
