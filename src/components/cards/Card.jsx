import { StyleSheet, View } from 'react-native';
import { Card as PaperCard, useTheme } from 'react-native-paper';
import { CORNER } from '@/config/theme';

export default function Card({ style, contentStyle, children }) {
  const { colors } = useTheme();
  return (
    <PaperCard
      mode="outlined"
      style={[styles.card, { borderColor: colors.outlineVariant }, style]}
      contentStyle={styles.content}
    >
      <View style={[styles.content, contentStyle]}>{children}</View>
    </PaperCard>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: CORNER },
  content: { flexGrow: 1, borderRadius: CORNER, overflow: 'hidden' },
});
