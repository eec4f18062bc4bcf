import type {ReactElement} from 'react';
import {View} from 'react-native';
import {SIGN_IN_METHODS, type SignInMethod} from '../../domain/records';
import {ListCard} from './Card';
import {ChoiceRow} from './ChoiceRow';
import {Sheet, type SheetProps} from './Sheet';

export const SIGN_IN_METHOD_DISPLAYS: Record<
  SignInMethod,
  {name: string; description: string}
> = {
  passkey: {
    name: 'Passkey',
    description: 'Your face, fingerprint or screen lock',
  },
  app: {name: 'Authenticator app', description: 'A code or prompt from an app'},
  sms: {name: 'Text message (SMS)', description: 'A code sent to your phone'},
  none: {name: 'None', description: "Only a password, or I'm not sure"},
};

type Props = Omit<SheetProps, 'children'> & {
  value?: SignInMethod;
  onSelect: (method: SignInMethod) => void;
};

export function SignInMethodSheet({
  value,
  onSelect,
  ...sheetProps
}: Props): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <View role="radiogroup" aria-label={sheetProps.title}>
        <ListCard>
          {SIGN_IN_METHODS.map(method => (
            <ChoiceRow
              key={method}
              role="radio"
              title={SIGN_IN_METHOD_DISPLAYS[method].name}
              subtitle={SIGN_IN_METHOD_DISPLAYS[method].description}
              isChecked={method === value}
              onPress={() => onSelect(method)}
            />
          ))}
        </ListCard>
      </View>
    </Sheet>
  );
}
