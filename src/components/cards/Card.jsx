import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { CORNER } from '@/config/theme';

export default function Card({ style, children }) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.card,
        { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
        style,
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: CORNER, borderWidth: 1 },
});
