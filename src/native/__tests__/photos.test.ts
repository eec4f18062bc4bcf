import TextRecognition from '@react-native-ml-kit/text-recognition';
import {launchImageLibrary} from 'react-native-image-picker';
import {photoPicker} from '../photoPicker';
import {textRecognizer} from '../textRecognizer';

jest.mock('react-native-image-picker', () => ({launchImageLibrary: jest.fn()}));
jest.mock('@react-native-ml-kit/text-recognition', () => ({
  recognize: jest.fn(),
}));

const PHOTO = {uri: 'file:///cache/screenshot.png', width: 1170, height: 2532};

test.each([
  [{didCancel: true}, 'cancelled'],
  [{errorCode: 'permission'}, 'denied'],
  [{errorCode: 'others'}, 'failed'],
  [{assets: [{...PHOTO, width: 0, height: 0}]}, 'failed'],
  [{assets: [PHOTO]}, 'picked'],
])('the picker response %j is %s', async (response, expected) => {
  jest.mocked(launchImageLibrary).mockResolvedValue(response);

  expect((await photoPicker.pickPhoto()).status).toBe(expected);
});

test('the lines of all blocks are returned with their frames', async () => {
  const frame = {left: 1, top: 2, width: 3, height: 4};
  jest.mocked(TextRecognition.recognize).mockResolvedValue({
    blocks: [{lines: [{text: 'Pay', frame}]}, {lines: [{text: 'now'}]}],
  });

  expect(await textRecognizer.recognizeLines(PHOTO)).toEqual([
    {text: 'Pay', frame},
    {text: 'now'},
  ]);
});

test('a remote URI is refused', async () => {
  await expect(
    textRecognizer.recognizeLines({...PHOTO, uri: 'https://photos.test/a.png'}),
  ).rejects.toThrow('photo.uri');
});
