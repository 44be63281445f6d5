import { useNavigation } from '@react-navigation/native';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import IconAction from '@/components/common/IconAction';
import ScrollingColumn from './ScrollingColumn';
import TitleBar from './TitleBar';

export default function StackPage({ title, children }) {
  const navigation = useNavigation();
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <TitleBar
        title={title}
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
      <ScrollingColumn bottomInset={bottom}>{children}</ScrollingColumn>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
});
