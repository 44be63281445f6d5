import { StyleSheet, View } from 'react-native';
import { GAP } from '@/config/theme';
import ActionButton from './ActionButton';
import FailureText from './FailureText';

export default function FormButtons({
  form,
  submitLabel = 'Save',
  cancelLabel = 'Cancel',
  onCancel,
}) {
  return (
    <>
      <FailureText>{form.failure}</FailureText>
      <View style={styles.row}>
        <ActionButton mode="outlined" onPress={onCancel} style={styles.button}>
          {cancelLabel}
        </ActionButton>
        <ActionButton
          busy={form.busy}
          onPress={form.submit}
          style={styles.button}
        >
          {submitLabel}
        </ActionButton>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
  button: { flexGrow: 1 },
});
