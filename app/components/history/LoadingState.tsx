import {StyleSheet, View} from 'react-native';
import {Spinner} from '../common/Spinner';

export function LoadingState() {
  return (
    <View style={styles.container}>
      <Spinner size="large" />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1, justifyContent: 'center', paddingBottom: 64},
});
