import type {ReactElement} from 'react';
import {AppText} from '../../shared/components/AppText';
import {Button} from '../../shared/components/Button';
import {Sheet} from '../../shared/components/Sheet';

export type Correction = {typedEmail: string; suggestedEmail: string};

type Props = {
  correction: Correction;
  onChoose: (email: string) => void;
  onClose: () => void;
};

export function CorrectionSheet({
  correction: {typedEmail, suggestedEmail},
  onChoose,
  onClose,
}: Props): ReactElement {
  return (
    <Sheet isVisible title="Is there a typo?" onClose={onClose}>
      <AppText color="muted">
        You typed {typedEmail}. Did you mean{' '}
        <AppText variant="strong">{suggestedEmail}</AppText>?
      </AppText>
      <Button
        label="Yes, fix it and check"
        onPress={() => onChoose(suggestedEmail)}
      />
      <Button
        variant="secondary"
        label="No, check it as typed"
        onPress={() => onChoose(typedEmail)}
      />
    </Sheet>
  );
}
