import Wrench from 'lucide-react-native/icons/wrench';
import {Component, type ReactNode} from 'react';
import {Button} from './Button';
import {Screen} from './Screen';
import {StateView} from './StateView';

type State = {hasError: boolean};

export class ErrorBoundary extends Component<{children: ReactNode}, State> {
  state: State = {hasError: false};

  static getDerivedStateFromError(): State {
    return {hasError: true};
  }

  render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Screen
        footer={
          <Button
            label="Back to Home"
            onPress={() => this.setState({hasError: false})}
          />
        }>
        <StateView
          icon={Wrench}
          title="Something went wrong"
          text="That screen couldn't be shown. Your saved results are still on this phone."
        />
      </Screen>
    );
  }
}
