import {StyleSheet} from 'react-native';
import {useHasLargeText} from '../../hooks/useHasLargeText';
import {AppText} from '../common/AppText';
import {Card} from '../common/Card';
import type {IconName} from '../common/Icon';
import {IconTile} from '../common/IconTile';
import {Touchable} from '../common/Touchable';

interface ActionTileProps {
  icon: IconName;
  title: string;
  description: string;
  onPress(): void;
}

export function ActionTile({
  icon,
  title,
  description,
  onPress,
}: ActionTileProps) {
  return (
    <Card style={useHasLargeText() ? styles.fullWidth : styles.halfWidth}>
      <Touchable onPress={onPress} style={styles.content}>
        <IconTile icon={icon} />
        <AppText variant="bodyStrong" style={styles.title}>
          {title}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {description}
        </AppText>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  fullWidth: {width: '100%'},
  halfWidth: {flex: 1},
  content: {flexGrow: 1, gap: 1, paddingHorizontal: 16, paddingVertical: 14},
  title: {marginTop: 7},
});
