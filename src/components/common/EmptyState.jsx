import { StyleSheet, View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';
import { GAP, GUTTER } from '@/config/theme';
import Heading from './Heading';

export default function EmptyState({ icon, title, advice, children }) {
  const { colors } = useTheme();
  return (
    <View style={styles.state}>
      <Icon source={icon} size={40} color={colors.secondary} />
      <Heading style={styles.centred}>{title}</Heading>
      <Text
        variant="bodyMedium"
        style={[styles.centred, { color: colors.onSurfaceVariant }]}
      >
        {advice}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    alignItems: 'center',
    gap: GAP,
    padding: GUTTER,
    paddingVertical: 2 * GUTTER,
  },
  centred: { textAlign: 'center' },
});
