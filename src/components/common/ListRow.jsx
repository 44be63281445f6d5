import { StyleSheet, View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';
import { CORNER, GAP, GUTTER } from '@/config/theme';
import { unbroken } from '@/utils/wording/format';
import Caption from './Caption';
import Touchable from './Touchable';

/** A tinted icon, a title over small figures, and a value at the end. */
export default function ListRow({
  icon,
  alert = false,
  title,
  detail,
  value,
  valueNote,
  onPress,
}) {
  const { colors } = useTheme();
  const [tint, ink] = alert
    ? [colors.errorContainer, colors.onErrorContainer]
    : [colors.primaryContainer, colors.onPrimaryContainer];
  return (
    <Touchable
      accessibilityLabel={[title, detail, value, valueNote]
        .filter(Boolean)
        .join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      <View style={[styles.icon, { backgroundColor: tint }]}>
        <Icon source={icon} size={20} color={ink} />
      </View>
      <View style={styles.words}>
        <Text variant="titleSmall">{unbroken(title)}</Text>
        {Boolean(detail) && <Caption>{unbroken(detail)}</Caption>}
      </View>
      {value === undefined ? (
        <Icon source="chevron-right" size={20} color={colors.outline} />
      ) : (
        <View style={styles.value}>
          <Text variant="titleSmall">{value}</Text>
          {Boolean(valueNote) && (
            <Caption style={styles.note}>{valueNote}</Caption>
          )}
        </View>
      )}
    </Touchable>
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
  icon: {
    width: 36,
    height: 36,
    borderRadius: CORNER,
    alignItems: 'center',
    justifyContent: 'center',
  },
  words: { flex: 1 },
  value: { alignItems: 'flex-end' },
  note: { textAlign: 'right' },
});
