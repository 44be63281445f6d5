import { StyleSheet } from 'react-native';
import { Dialog, Portal, Text, useTheme } from 'react-native-paper';
import useAction from '@/hooks/common/useAction';
import singleTap from './singleTap';
import ActionButton from './ActionButton';
import FailureText from './FailureText';

/** Inside a Sheet it draws in the sheet's own portal. It waits for what `onConfirm` returns. */
export default function ConfirmDialog({
  title,
  children,
  confirmLabel,
  harmless = false,
  onConfirm,
  onCancel,
}) {
  const { colors } = useTheme();
  const { perform, busy, failure } = useAction();
  return (
    <Portal>
      <Dialog visible onDismiss={singleTap(onCancel)}>
        <Dialog.Title>{title}</Dialog.Title>
        <Dialog.Content>
          <Text variant="bodyMedium">{children}</Text>
          <FailureText>{failure}</FailureText>
        </Dialog.Content>
        <Dialog.Actions style={styles.actions}>
          <ActionButton mode="text" onPress={onCancel}>
            Cancel
          </ActionButton>
          <ActionButton
            mode="text"
            textColor={harmless ? colors.primary : colors.error}
            busy={busy}
            onPress={() => perform(onConfirm)}
          >
            {confirmLabel}
          </ActionButton>
        </Dialog.Actions>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  actions: { flexWrap: 'wrap' },
});
