import { StyleSheet } from 'react-native';
import { IconButton } from 'react-native-paper';
import { TOUCH_TARGET } from '@/config/theme';
import singleTap from '@/utils/singleTap';

/** With `repeats`, quick taps in a run all count. */
export default function IconAction({
  label,
  repeats = false,
  onPress,
  style,
  ...props
}) {
  return (
    <IconButton
      accessibilityLabel={label}
      style={[styles.button, style]}
      onPress={singleTap(onPress, repeats && label)}
      {...props}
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
