import { Linking } from 'react-native';
import InAppBrowser from 'react-native-inappbrowser-reborn';

export default async function openPage(url) {
  // An Android phone may have no browser that offers in-app tabs.
  if (await InAppBrowser.isAvailable()) {
    await InAppBrowser.open(url);
  } else {
    await Linking.openURL(url);
  }
}
