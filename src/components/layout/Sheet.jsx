import { Keyboard, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import Modal from 'react-native-modal';
import { Portal, useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Heading from '@/components/common/Heading';
import IconAction from '@/components/common/IconAction';
import { GUTTER } from '@/config/theme';
import singleTap from '@/components/common/singleTap';
import ScrollingColumn from './ScrollingColumn';

/** Open for as long as it is drawn. With `hasForm`, a stray tap outside does not lose what was typed. */
export default function Sheet({ title, hasForm = false, onClose, children }) {
  const { colors } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      isVisible
      testID="sheet"
      statusBarTranslucent
      useNativeDriver
      backdropColor={colors.backdrop}
      backdropOpacity={1}
      onBackdropPress={singleTap(hasForm ? Keyboard.dismiss : onClose)}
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
            <ScrollingColumn bottomInset={bottom}>{children}</ScrollingColumn>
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
