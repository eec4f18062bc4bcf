import Share from 'react-native-share';
import type {ShareSheet} from '../services/device';

export const shareSheet: ShareSheet = {
  async shareText({title, message}) {
    await Share.open({title, subject: title, message, failOnCancel: false});
  },
};
