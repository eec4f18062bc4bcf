import TextRecognition from '@react-native-ml-kit/text-recognition';
import type {TextRecognizer} from '../services/device';

export const textRecognizer: TextRecognizer = {
  async recognizeLines({uri}) {
    // The library downloads an http(s) URI.
    if (!/^(file|content):/.test(uri)) {
      throw new Error('photo.uri must have the file: or content: scheme');
    }
    const {blocks} = await TextRecognition.recognize(uri);
    return blocks.flatMap(block =>
      block.lines.map(({text, frame}) => ({text, frame})),
    );
  },
};
