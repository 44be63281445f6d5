import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon, useTheme } from 'react-native-paper';
import { TOUCH_TARGET } from '@/config/theme';
import Touchable from './Touchable';

/** A round button. With `repeats`, quick taps in a run all count. With no `onPress` it is disabled. */
export default function IconAction({
  icon,
  label,
  repeats = false,
  loading = false,
  onPress,
  style,
}) {
  const { colors } = useTheme();
  const color = onPress ? colors.onSurfaceVariant : colors.onSurfaceDisabled;
  return (
    <Touchable
      accessibilityLabel={label}
      repeatsAs={repeats && label}
      onPress={onPress}
      style={[styles.button, style]}
    >
      {loading ? (
        <ActivityIndicator color={color} />
      ) : (
        <Icon source={icon} size={24} color={color} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: TOUCH_TARGET / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
