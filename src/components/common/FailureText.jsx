import { View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { useRevealed } from '@/hooks/common/useRefusals';

export default function FailureText({ children }) {
  const { colors } = useTheme();
  // Paper's Text has no ref that can be measured.
  const box = useRevealed(children);
  return children ? (
    <View ref={box} collapsable={false}>
      <Text
        variant="bodyMedium"
        accessibilityRole="alert"
        style={{ color: colors.error }}
      >
        {children}
      </Text>
    </View>
  ) : null;
}
