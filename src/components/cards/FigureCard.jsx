import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';
import Caption from '@/components/common/Caption';
import Touchable from '@/components/common/Touchable';
import { GUTTER } from '@/config/theme';
import Card from './Card';

const NARROWEST = 136;

/** Two to a row, or one when large text needs the room. */
export default function FigureCard({ icon, label, value, note, onPress }) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const Body = onPress ? Touchable : View;
  return (
    <Card style={[styles.card, { flexBasis: NARROWEST * fontScale }]}>
      <Body accessible onPress={onPress} style={styles.content}>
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
      </Body>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexShrink: 1 },
  content: { flexGrow: 1, padding: GUTTER, gap: 2 },
  label: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  shrinks: { flexShrink: 1 },
  value: { fontSize: 18 },
});
