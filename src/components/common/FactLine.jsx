import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { GAP } from '@/config/theme';
import Caption from './Caption';

export default function FactLine({ label, value, note }) {
  return (
    <View accessible>
      <View style={styles.line}>
        <Text variant="bodyMedium" style={styles.words}>
          {label}
        </Text>
        <Text variant="titleSmall" style={styles.words}>
          {value}
        </Text>
      </View>
      {Boolean(note) && <Caption>{note}</Caption>}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: GAP,
  },
  words: { flexShrink: 1 },
});
