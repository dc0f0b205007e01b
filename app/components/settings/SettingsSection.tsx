import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../common/AppText';
import {Card} from '../common/Card';

export function SettingsSection({
  title,
  children,
}: PropsWithChildren<{title: string}>) {
  return (
    <View style={styles.section}>
      <AppText
        role="heading"
        variant="label"
        color="textMuted"
        style={styles.title}>
        {title}
      </AppText>
      <Card>{children}</Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: {gap: 8},
  title: {paddingHorizontal: 4},
});
