import { useState } from 'react';
import { Keyboard, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import Modal from 'react-native-modal';
import { Portal, useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Heading from '@/components/common/Heading';
import IconAction from '@/components/common/IconAction';
import singleTap, { DOUBLE_TAP_MS } from '@/components/common/singleTap';
import { GUTTER } from '@/config/theme';
import { IsOpeningContext } from '@/hooks/common/useAutoFocus';
import useModalTurn from '@/hooks/common/useModalTurn';
import ScrollingColumn from './ScrollingColumn';

/** Open for as long as it is drawn. With `hasForm`, a stray tap outside does not lose what was typed. */
export default function Sheet({ title, hasForm = false, onClose, children }) {
  const { colors } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const hasTurn = useModalTurn();
  // While it opens it takes no touch: `singleTap` cannot see a first tap that the map took.
  const [isOpening, setOpening] = useState(true);
  const tapOutside = singleTap(hasForm ? Keyboard.dismiss : onClose);
  if (!hasTurn) {
    return null;
  }
  return (
    <Modal
      isVisible
      animationInTiming={DOUBLE_TAP_MS}
      onModalShow={() => setOpening(false)}
      testID="sheet"
      statusBarTranslucent
      useNativeDriver
      backdropColor={colors.backdrop}
      backdropOpacity={1}
      onBackdropPress={isOpening ? undefined : tapOutside}
      onBackButtonPress={onClose}
      style={styles.modal}
    >
      {/* The app's own portal lies under a native modal, so a dialog needs one in here. */}
      <Portal.Host>
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.frame, { paddingTop: top + 2 * GUTTER }]}
        >
          <View
            onAccessibilityEscape={onClose}
            style={[styles.sheet, { backgroundColor: colors.surface }]}
          >
            <View style={styles.bar}>
              <Heading style={styles.title}>{title}</Heading>
              <IconAction icon="close" label="Close" onPress={onClose} />
            </View>
            <IsOpeningContext value={isOpening}>
              <ScrollingColumn bottomInset={bottom}>{children}</ScrollingColumn>
            </IsOpeningContext>
            {isOpening && (
              <View collapsable={false} style={StyleSheet.absoluteFill} />
            )}
          </View>
        </KeyboardAvoidingView>
      </Portal.Host>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  frame: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 480,
    alignSelf: 'center',
    borderTopLeftRadius: GUTTER,
    borderTopRightRadius: GUTTER,
  },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: GUTTER,
    paddingRight: 4,
    paddingVertical: 6,
  },
  title: { flex: 1 },
});
