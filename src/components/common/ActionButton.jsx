import { StyleSheet } from 'react-native';
import { Button } from 'react-native-paper';
import { CORNER, TOUCH_TARGET } from '@/config/theme';

export default function ActionButton({
  mode = 'contained',
  busy = false,
  disabled = false,
  style,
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
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: CORNER },
  content: { minHeight: TOUCH_TARGET },
});
