import NativeClipboard from '@react-native-clipboard/clipboard';
import type {Clipboard} from '../services/device';

export const clipboard: Clipboard = {
  getText: () => NativeClipboard.getString(),
  setText: text => NativeClipboard.setString(text),
};
