import { Pressable } from 'react-native';
import { useTheme } from 'react-native-paper';
import singleTap from './singleTap';

/** Whatever can be tapped and is not a button of Paper's. It is tinted while pressed. */
export default function Touchable({
  accessibilityRole = 'button',
  repeatsAs,
  onPress,
  style,
  ...props
}) {
  const { colors } = useTheme();
  return (
    <Pressable
      accessibilityRole={accessibilityRole}
      disabled={!onPress}
      onPress={singleTap(onPress, repeatsAs)}
      style={({ pressed }) => [
        style,
        pressed && { backgroundColor: colors.pressed },
      ]}
      {...props}
    />
  );
}
