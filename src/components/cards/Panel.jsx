import { StyleSheet, View } from 'react-native';
import { Card, useTheme } from 'react-native-paper';
import Heading from '@/components/common/Heading';
import { CORNER, GAP, GUTTER } from '@/config/theme';

/** The app's card. `flush` is for rows that bring their own padding. */
export default function Panel({ title, flush = false, children }) {
  const { colors } = useTheme();
  return (
    <Card
      mode="outlined"
      style={[styles.card, { borderColor: colors.outlineVariant }]}
    >
      <View style={flush ? styles.flush : styles.padded}>
        {title && <Heading style={flush && styles.flushTitle}>{title}</Heading>}
        {children}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: CORNER },
  padded: { padding: GUTTER, gap: GAP },
  flush: { paddingVertical: 6 },
  flushTitle: { paddingHorizontal: GUTTER, paddingTop: 10, paddingBottom: 4 },
});
