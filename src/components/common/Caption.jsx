import { Text, useTheme } from 'react-native-paper';

export default function Caption({ style, ...props }) {
  const { colors } = useTheme();
  return (
    <Text
      variant="bodySmall"
      style={[{ color: colors.onSurfaceVariant }, style]}
      {...props}
    />
  );
}
