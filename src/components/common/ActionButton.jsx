import { StyleSheet } from 'react-native';
import { Button } from 'react-native-paper';
import { CORNER, TOUCH_TARGET } from '@/config/theme';
import singleTap from './singleTap';

export default function ActionButton({
  mode = 'contained',
  busy = false,
  disabled = false,
  style,
  onPress,
  ...props
}) {
  return (
    <Button
      mode={mode}
      loading={busy}
      disabled={busy || disabled}
      accessibilityLabel={props.children}
      style={[styles.button, style]}
      contentStyle={styles.content}
      maxFontSizeMultiplier={1.5}
      onPress={singleTap(onPress)}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: CORNER },
  content: { minHeight: TOUCH_TARGET },
});
