import { StyleSheet } from 'react-native';
import Heading from '@/components/common/Heading';
import { GAP, GUTTER } from '@/config/theme';
import Card from './Card';

/** A card with an optional heading. `flush` is for rows that bring their own padding. */
export default function Panel({ title, flush = false, children }) {
  return (
    <Card contentStyle={flush ? styles.flush : styles.padded}>
      {title && <Heading style={flush && styles.flushTitle}>{title}</Heading>}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  padded: { padding: GUTTER, gap: GAP },
  flush: { paddingVertical: 6 },
  flushTitle: { paddingHorizontal: GUTTER, paddingTop: 10, paddingBottom: 4 },
});
