import { ScrollView, StyleSheet } from 'react-native';
import { GAP, GUTTER } from '@/config/theme';

export default function ScrollingColumn({ bottomInset = 0, ...props }) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.column,
        { paddingBottom: GUTTER + bottomInset },
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  column: { paddingHorizontal: GUTTER, paddingTop: 4, gap: GAP },
});
