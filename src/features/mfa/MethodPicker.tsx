import type {LucideIcon} from 'lucide-react-native';
import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type {ReactElement} from 'react';
import {METHOD_GUIDES} from '../../content/sign-in/methodGuides';
import {getSignInAdvice} from '../../content/sign-in/signInSteps';
import type {GuidedMethod} from '../../content/sign-in/types';
import type {WatchedSite} from '../../domain/records';
import {getGuideMethods} from '../../domain/sign-in/signInGuide';
import {
  getGuideMinutes,
  type GuideMethod,
} from '../../domain/sign-in/signInTaskRules';
import {Card} from '../../shared/components/Card';
import {DetailRow} from '../../shared/components/DetailRow';
import {SegmentedControl} from '../../shared/components/SegmentedControl';

type MethodOption = GuidedMethod | 'general';

const OPTION_DISPLAYS: Record<MethodOption, {label: string; icon: LucideIcon}> =
  {
    general: {label: 'Any', icon: ListChecks},
    passkey: {label: 'Passkey', icon: FingerprintPattern},
    app: {label: 'App', icon: Smartphone},
    sms: {label: 'Text', icon: MessageSquareText},
  };

const GENERAL_GUIDE = {
  name: 'Whichever it offers',
  description: 'These steps help you find the best choice on any site.',
};

type Props = {
  site: WatchedSite;
  method: GuideMethod;
  onChange: (method: GuideMethod) => void;
};

export function MethodPicker({site, method, onChange}: Props): ReactElement {
  const options = getGuideMethods(site).map(
    (option): MethodOption => option ?? 'general',
  );
  const {name, description} = method ? METHOD_GUIDES[method] : GENERAL_GUIDE;
  const isRecommended =
    method !== null && method === getSignInAdvice(site).recommendedMethod;
  return (
    <>
      {options.length > 1 && (
        <SegmentedControl<MethodOption>
          label="Steps to show"
          options={options.map(value => ({
            value,
            label: OPTION_DISPLAYS[value].label,
          }))}
          value={method ?? 'general'}
          onChange={value => onChange(value === 'general' ? null : value)}
        />
      )}
      <Card tone="accent" className="p-4">
        <DetailRow
          icon={OPTION_DISPLAYS[method ?? 'general'].icon}
          title={isRecommended ? `${name} (recommended)` : name}
          text={`${description} About ${getGuideMinutes(method)} minutes.`}
        />
      </Card>
    </>
  );
}
