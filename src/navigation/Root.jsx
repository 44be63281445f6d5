import { NavigationContainer } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import EmptyState from '@/components/common/EmptyState';
import FailSafe from '@/components/common/FailSafe';
import Spinner from '@/components/common/Spinner';
import { navigationThemeOf } from '@/config/theme';
import { ServicesContext, useAppService } from '@/hooks/common/useServices';
import { useIsSetUp } from '@/hooks/storage/useOverview';
import { useLaunch } from '@/hooks/storage/useStorage';
import WaysOut from '@/screens/Backup/WaysOut';
import TipThanks from '@/screens/Settings/TipThanks';
import StorageFailure from '@/screens/Setup/StorageFailure';
import OwnerStack from './stacks/OwnerStack';
import SetupStack from './stacks/SetupStack';

function OpenWorkspace() {
  const app = useAppService();
  const theme = useTheme();
  const isSetUp = useIsSetUp();
  const [services] = useState(() => ({ ...app.workspace(), clock: app.clock }));
  return (
    <ServicesContext value={services}>
      {/* The key keeps one stack from inheriting the other's screens of the same name. */}
      <NavigationContainer
        key={String(isSetUp)}
        theme={navigationThemeOf(theme)}
        documentTitle={{ enabled: false }}
      >
        {isSetUp ? <OwnerStack /> : <SetupStack />}
      </NavigationContainer>
      <TipThanks />
    </ServicesContext>
  );
}

export default function Root() {
  const theme = useTheme();
  const { left, right } = useSafeAreaInsets();
  const { phase, failure, retry } = useLaunch();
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
      <FailSafe what="This screen" waysOut={<WaysOut />} style={styles.root}>
        {phase === 'opening' && <Spinner />}
        {phase === 'upgrading' && (
          <View style={styles.middle}>
            <EmptyState
              icon="database-sync-outline"
              title="Updating your data"
              advice="This happens once, and needs no network."
            >
              <Spinner />
            </EmptyState>
          </View>
        )}
        {phase === 'failed' && (
          <StorageFailure failure={failure} onRetry={retry} />
        )}
        {phase === 'ready' && <OpenWorkspace />}
      </FailSafe>
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  middle: { flex: 1, justifyContent: 'center' },
});
