import { NavigationContainer } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Spinner from '@/components/common/Spinner';
import { navigationThemeOf } from '@/config/theme';
import { useIsSetUp } from '@/hooks/useOverview';
import { useLaunch } from '@/hooks/useStorage';
import StorageFailure from '@/screens/Setup/StorageFailure';
import OwnerStack from './stacks/OwnerStack';
import SetupStack from './stacks/SetupStack';

export default function Root() {
  const theme = useTheme();
  const { left, right } = useSafeAreaInsets();
  const { phase, failure, retry } = useLaunch();
  const isSetUp = useIsSetUp();
  return (
    <View
      style={[
        styles.root,
        {
          backgroundColor: theme.colors.background,
          paddingLeft: left,
          paddingRight: right,
        },
      ]}
    >
      {phase === 'opening' && <Spinner />}
      {phase === 'failed' && (
        <StorageFailure failure={failure} onRetry={retry} />
      )}
      {phase === 'ready' && (
        // The key keeps one stack from inheriting the other's screens of the same name.
        <NavigationContainer
          key={String(isSetUp)}
          theme={navigationThemeOf(theme)}
          documentTitle={{ enabled: false }}
        >
          {isSetUp ? <OwnerStack /> : <SetupStack />}
        </NavigationContainer>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
