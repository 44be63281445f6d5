import { StyleSheet, View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';
import Caption from '@/components/common/Caption';
import { GAP, GUTTER } from '@/config/theme';
import { KIND_ICONS } from './wording';

/** A drive, a session or the lack of one, with room for an action at its end. */
export default function CountingRow({ kind, title, lines, children }) {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <Icon source={KIND_ICONS[kind]} size={20} color={colors.secondary} />
      <View accessible style={styles.words}>
        <Text variant="titleSmall">{title}</Text>
        {lines.map(line => (
          <Caption key={line}>{line}</Caption>
        ))}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    paddingHorizontal: GUTTER,
    paddingVertical: 10,
  },
  words: { flex: 1 },
});
