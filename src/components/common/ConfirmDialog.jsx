import { StyleSheet, useWindowDimensions } from 'react-native';
import { Dialog, Portal, Text, useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ScrollingColumn from '@/components/layout/ScrollingColumn';
import { GUTTER } from '@/config/theme';
import useAction from '@/hooks/common/useAction';
import singleTap from './singleTap';
import ActionButton from './ActionButton';
import FailureText from './FailureText';
import Heading from './Heading';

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
  const { top, bottom } = useSafeAreaInsets();
  // In points: on iOS, Paper puts it on an inner view, where a percentage limits nothing.
  const maxHeight = useWindowDimensions().height - top - bottom - 2 * GUTTER;
  return (
    <Portal>
      <Dialog
        visible
        onDismiss={singleTap(onCancel)}
        style={[styles.dialog, { maxHeight }]}
      >
        <ScrollingColumn alwaysBounceVertical={false} style={styles.words}>
          <Heading variant="headlineSmall">{title}</Heading>
          <Text variant="bodyMedium">{children}</Text>
          <FailureText>{failure}</FailureText>
        </ScrollingColumn>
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
  dialog: { marginVertical: 0 },
  words: { marginTop: 20, marginHorizontal: 8 },
  actions: { flexWrap: 'wrap' },
});
