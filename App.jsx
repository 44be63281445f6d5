import { useState } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { darkTheme, lightTheme } from '@/config/theme';
import { AppServiceContext } from '@/hooks/common/useServices';
import Root from '@/navigation/Root';
import { createPhoneParts } from '@/services/phone';
import { createAppStore } from '@/store/store';

/** `hasMapsKey` comes from the native build. `parts` stands in for any of the phone's. */
export default function App({ hasMapsKey = false, parts }) {
  const [{ store, app }] = useState(() =>
    createAppStore({ ...createPhoneParts(), ...parts }, { hasMapsKey }),
  );
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  return (
    <Provider store={store}>
      <SafeAreaProvider>
        <PaperProvider theme={theme}>
          <StatusBar barStyle={theme.dark ? 'light-content' : 'dark-content'} />
          <AppServiceContext value={app}>
            <Root />
          </AppServiceContext>
        </PaperProvider>
      </SafeAreaProvider>
    </Provider>
  );
}
