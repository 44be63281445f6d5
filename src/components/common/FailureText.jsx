import { Text, useTheme } from 'react-native-paper';

export default function FailureText({ children }) {
  const { colors } = useTheme();
  return children ? (
    <Text
      variant="bodyMedium"
      accessibilityRole="alert"
      style={{ color: colors.error }}
    >
      {children}
    </Text>
  ) : null;
}
