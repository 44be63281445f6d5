import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card, Icon, Text, useTheme } from 'react-native-paper';
import Caption from '@/components/common/Caption';
import { CORNER, GUTTER } from '@/config/theme';
import singleTap from '@/utils/singleTap';

const NARROWEST = 136;

/** Two to a row, or one when large text needs the room. */
export default function FigureCard({ icon, label, value, note, onPress }) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  return (
    <View style={[styles.cell, { flexBasis: NARROWEST * fontScale }]}>
      <Card
        mode="outlined"
        onPress={singleTap(onPress)}
        style={[styles.card, { borderColor: colors.outlineVariant }]}
      >
        <View accessible={!onPress} style={styles.content}>
          <View style={styles.label}>
            <Icon source={icon} size={16} color={colors.secondary} />
            <Caption style={styles.shrinks}>{label}</Caption>
          </View>
          <Text
            variant="titleMedium"
            style={[styles.value, { color: colors.primary }]}
          >
            {value}
          </Text>
          {Boolean(note) && <Caption>{note}</Caption>}
        </View>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, flexShrink: 1 },
  card: { flexGrow: 1, borderRadius: CORNER },
  content: { padding: GUTTER, gap: 2 },
  label: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  shrinks: { flexShrink: 1 },
  value: { fontSize: 18 },
});
