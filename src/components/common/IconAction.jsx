import { StyleSheet } from 'react-native';
import { IconButton } from 'react-native-paper';
import { TOUCH_TARGET } from '@/config/theme';

export default function IconAction({ label, style, ...props }) {
  return (
    <IconButton
      accessibilityLabel={label}
      style={[styles.button, style]}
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
