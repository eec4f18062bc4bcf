import {render, screen} from '@testing-library/react-native';
import {StyleSheet} from 'react-native';
import {Button} from '../Button';
import {TextLink} from '../TextLink';

// Unlike a browser, Yoga expands a content-sized parent whose child has `flexGrow`.
test.each([
  ['Button', Button],
  ['TextLink', TextLink],
])('no view inside a %s grows', (_, Control) => {
  render(<Control label="Next" onPress={jest.fn()} />);

  const growingViews = screen.root.findAll(
    ({props}: typeof screen.root) =>
      /\bgrow\b/.test(props.className ?? '') ||
      StyleSheet.flatten(props.style)?.flexGrow > 0,
  );

  expect(growingViews).toHaveLength(0);
});
