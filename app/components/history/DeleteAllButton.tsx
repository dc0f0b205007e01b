import {StyleSheet} from 'react-native';
import {useAppTranslation} from '../../hooks/useAppTranslation';
import {useHasLargeText} from '../../hooks/useHasLargeText';
import {MIN_TOUCH_SIZE} from '../../theme/metrics';
import {AppText} from '../common/AppText';
import {IconButton} from '../common/IconButton';
import {Touchable} from '../common/Touchable';

/** Becomes an icon when large text leaves no room for the label beside the title. */
export function DeleteAllButton({onPress}: {onPress(): void}) {
  const label = useAppTranslation('history')('deleteAll.action');
  if (useHasLargeText()) {
    return (
      <IconButton
        icon="trash-outline"
        tone="danger"
        label={label}
        onPress={onPress}
      />
    );
  }
  return (
    <Touchable onPress={onPress} style={styles.button}>
      <AppText variant="label" fontSize={15} color="danger" isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
  },
});
