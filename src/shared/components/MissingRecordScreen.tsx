import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';
import type {ReactElement} from 'react';
import {useAppNavigation} from '../hooks/useAppNavigation';
import {Button} from './Button';
import {Screen} from './Screen';
import {StateView} from './StateView';

/** For a route whose record was deleted, such as one opened from an old notification. */
export function MissingRecordScreen({title}: {title: string}): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Screen
      title={title}
      footer={<Button label="Go back" onPress={() => navigation.goBack()} />}>
      <StateView
        icon={FileQuestionMark}
        title="This is no longer here"
        text="It was deleted from this phone."
      />
    </Screen>
  );
}
