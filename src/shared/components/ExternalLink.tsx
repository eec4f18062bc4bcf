import ExternalLinkIcon from 'lucide-react-native/icons/external-link';
import Phone from 'lucide-react-native/icons/phone';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {GuideStep} from '../../content/guideStep';
import {useAsyncAction} from '../hooks/useAsyncAction';
import {useRuntime} from '../hooks/useRuntime';
import {AppText} from './AppText';
import {BrowserFailureText} from './BrowserFailureText';
import {TextLink} from './TextLink';

export function ExternalLink({
  label,
  url,
}: {
  label: string;
  url: string;
}): ReactElement {
  const {services} = useRuntime();
  const open = useAsyncAction(() => services.linkOpener.openUrl(url));
  const isPhoneNumber = url.startsWith('tel:');
  return (
    <View className="max-w-full">
      <TextLink
        role="link"
        label={label}
        icon={isPhoneNumber ? Phone : ExternalLinkIcon}
        onPress={open.run}
      />
      {open.failure && !isPhoneNumber && <BrowserFailureText url={url} />}
      {open.failure && isPhoneNumber && (
        <AppText role="alert" variant="secondary" color="danger">
          This device can't place the call. Dial the number on a phone.
        </AppText>
      )}
    </View>
  );
}

/** The link and the phone number of a step, when it has them. */
export function StepLinks({
  step: {link, phone},
}: {
  step: GuideStep;
}): ReactElement | null {
  if (!link && !phone) {
    return null;
  }
  return (
    <View className="flex-row flex-wrap gap-x-5">
      {link && <ExternalLink label={link.label} url={link.url} />}
      {phone !== undefined && (
        <ExternalLink
          label={`Call ${phone}`}
          url={`tel:${phone.replace(/\D/g, '')}`}
        />
      )}
    </View>
  );
}
