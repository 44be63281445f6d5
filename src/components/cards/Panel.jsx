import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Heading from '@/components/common/Heading';
import { CORNER, GAP, GUTTER } from '@/config/theme';

/** The app's card. `flush` is for rows that bring their own padding. */
export default function Panel({ title, flush = false, children }) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.card,
        flush ? styles.flush : styles.padded,
        { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
      ]}
    >
      {title && <Heading style={flush && styles.flushTitle}>{title}</Heading>}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: CORNER, borderWidth: 1 },
  padded: { padding: GUTTER, gap: GAP },
  flush: { paddingVertical: 6 },
  flushTitle: { paddingHorizontal: GUTTER, paddingTop: 10, paddingBottom: 4 },
});
