import { useNavigation } from '@react-navigation/native';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import IconAction from '@/components/common/IconAction';
import ScrollingColumn from './ScrollingColumn';
import TitleBar from './TitleBar';

/** With `scrolls` off, the children fill the page: a list scrolls itself. */
export default function StackPage({ title, after, scrolls = true, children }) {
  const navigation = useNavigation();
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <TitleBar
        title={title}
        after={after}
        before={
          navigation.canGoBack() && (
            <IconAction
              icon="arrow-left"
              label="Back"
              onPress={navigation.goBack}
            />
          )
        }
      />
      {scrolls ? (
        <ScrollingColumn bottomInset={bottom}>{children}</ScrollingColumn>
      ) : (
        <View style={[styles.page, { paddingBottom: bottom }]}>{children}</View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
});
