import type {ReactElement} from 'react';
import {View} from 'react-native';
import {AppText} from './AppText';
import {ExternalLink} from './ExternalLink';

/** The data's licence requires this on every screen that shows breach details. */
export function BreachCredit(): ReactElement {
  return (
    <View className="px-1 pt-1">
      <AppText variant="secondary" color="muted">
        Breach details: Have I Been Pwned, CC BY 4.0
      </AppText>
      <ExternalLink
        label="haveibeenpwned.com"
        url="https://haveibeenpwned.com"
      />
    </View>
  );
}
