import {launchImageLibrary} from 'react-native-image-picker';
import type {PhotoPicker} from '../services/device';

export const photoPicker: PhotoPicker = {
  async pickPhoto() {
    const {didCancel, errorCode, assets} = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: 1,
      assetRepresentationMode: 'compatible',
    });
    if (didCancel) {
      return {status: 'cancelled'};
    }
    if (errorCode === 'permission') {
      return {status: 'denied'};
    }
    // The picker returns no dimensions for a file that it cannot decode.
    const {uri, width, height} = assets?.[0] ?? {};
    return uri && width && height
      ? {status: 'picked', photo: {uri, width, height}}
      : {status: 'failed'};
  },
};
