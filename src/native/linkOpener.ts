import {Linking} from 'react-native';
import type {LinkOpener} from '../services/device';

export const linkOpener: LinkOpener = {
  async openUrl(url) {
    await Linking.openURL(url);
  },
  openAppSettings: () => Linking.openSettings(),
};
