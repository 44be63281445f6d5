import { StyleSheet } from 'react-native';
import { Dialog, Portal, Text, useTheme } from 'react-native-paper';
import ActionButton from './ActionButton';

export default function ConfirmDialog({
  title,
  children,
  confirmLabel,
  onConfirm,
  onCancel,
}) {
  const { colors } = useTheme();
  return (
    <Portal>
      <Dialog visible onDismiss={onCancel}>
        <Dialog.Title>{title}</Dialog.Title>
        <Dialog.Content>
          <Text variant="bodyMedium">{children}</Text>
        </Dialog.Content>
        <Dialog.Actions style={styles.actions}>
          <ActionButton mode="text" onPress={onCancel}>
            Cancel
          </ActionButton>
          <ActionButton
            mode="text"
            textColor={colors.error}
            onPress={onConfirm}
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
