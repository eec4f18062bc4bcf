import type {GuideStep} from '../guideStep';
import type {GuidedMethod} from './types';

export type MethodGuide = {name: string; description: string; minutes: number};

export const METHOD_GUIDES: Record<GuidedMethod, MethodGuide> = {
  passkey: {
    name: 'Passkey',
    description:
      "You sign in with your face, fingerprint or phone's passcode. A fake site can't steal it.",
    minutes: 3,
  },
  app: {
    name: 'Authenticator app',
    description:
      'An app on your phone shows a short code that keeps changing. It is safer than a text.',
    minutes: 5,
  },
  sms: {
    name: 'Text message',
    description:
      'The site texts you a code when you sign in. It is much safer than a password alone.',
    minutes: 3,
  },
};

export const RECOVERY_CODES_STEP: GuideStep = {
  text: 'If you are offered recovery or backup codes, print them or write them down. Keep them at home.',
};

export const RECOVERY_CODE_FACTS: readonly {title: string; text: string}[] = [
  {
    title: 'What they are',
    text: 'Recovery codes get you back in if you lose your phone. Each one usually works once.',
  },
  {
    title: 'Where to keep them',
    text: "Keep them on paper at home, or in a password manager. Don't keep them only on this phone.",
  },
  {
    title: 'Who can see them',
    text: 'Only you. No real company will call to ask for one, and neither will Porchlight.',
  },
  {
    title: 'If you lose them',
    text: "Sign in and look for a way to make new ones in the site's security settings.",
  },
];
