import { StyleSheet } from 'react-native';
import { IconButton } from 'react-native-paper';
import { TOUCH_TARGET } from '@/config/theme';
import singleTap from './singleTap';

/** A round button. With `repeats`, quick taps in a run all count. With no `onPress` it is disabled. */
export default function IconAction({
  icon,
  label,
  repeats = false,
  loading = false,
  onPress,
  style,
}) {
  return (
    <IconButton
      icon={icon}
      accessibilityLabel={label}
      loading={loading}
      disabled={!onPress}
      onPress={singleTap(onPress, repeats && label)}
      style={[styles.button, style]}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: TOUCH_TARGET / 2,
    margin: 0,
  },
});
