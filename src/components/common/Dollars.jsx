import { Text, useTheme } from 'react-native-paper';
import { dollars } from '@/utils/wording/format';

/** An amount: red and signed when negative, and a dash when there is none. */
export default function Dollars({ cents, variant = 'titleSmall', style }) {
  const { colors } = useTheme();
  return (
    <Text
      variant={variant}
      style={[style, cents < 0 && { color: colors.error }]}
    >
      {dollars(cents)}
    </Text>
  );
}
