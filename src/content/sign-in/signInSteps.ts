import type {GuideStep} from '../guideStep';
import {RECOVERY_CODES_STEP} from './methodGuides';
import {findSignInSite} from './signInSites';
import {GUIDED_METHODS, type GuidedMethod, type SignInSite} from './types';

/** `domain` is '' for an account that has only a name. */
export type SignInAccount = {label: string; domain: string};

export type SignInAdvice = {
  /** Null if no method is known for the site. */
  recommendedMethod: GuidedMethod | null;
  /** The methods to offer steps for, strongest first. */
  methods: readonly GuidedMethod[];
  summary: string;
};

const RECOMMENDATIONS: Record<GuidedMethod, string> = {
  passkey: 'a passkey',
  app: 'an authenticator app',
  sms: 'a code by text message',
};

const ACTIVATION_TEXTS: Record<GuidedMethod, string> = {
  passkey:
    "Choose to create a passkey. Confirm with your face, fingerprint or phone's passcode.",
  app: 'Turn it on and choose "authenticator app".',
  sms: 'Turn it on, choose text message and enter your mobile number.',
};

const CONFIRMATION_STEPS: Record<GuidedMethod, readonly GuideStep[]> = {
  passkey: [
    {text: 'Check that your backup email and phone number are up to date.'},
  ],
  app: [
    {
      text: 'Scan the square code with your authenticator app. On the same phone, copy the setup key into it instead.',
    },
    {text: "Type the app's short code into the site to finish."},
  ],
  sms: [
    {text: 'Type in the code that arrives. Never read a code to a caller.'},
  ],
};

const INSTALL_AUTHENTICATOR_STEP: GuideStep = {
  text: "If you don't have an authenticator app, install a free one, such as Google Authenticator or Microsoft Authenticator.",
};

export function getSignInAdvice({label, domain}: SignInAccount): SignInAdvice {
  const site = findSignInSite(domain);
  if (!site?.recommendedMethod) {
    const knowledge = site
      ? `We don't know of a stronger sign-in at ${site.name} yet.`
      : `We don't know what ${label} offers.`;
    return {
      recommendedMethod: null,
      methods: GUIDED_METHODS,
      summary: `${knowledge} Look in its settings for a passkey, an authenticator app or text codes.`,
    };
  }
  const emailNote = site.isEmailProvider
    ? ' Do email first, since it can reset your other passwords.'
    : '';
  return {
    recommendedMethod: site.recommendedMethod,
    methods: site.supportedMethods,
    summary: `The best choice we know of at ${site.name} is ${RECOMMENDATIONS[site.recommendedMethod]}.${emailNote}`,
  };
}

/** A null `method` returns the general guide, which leaves the choice to the user. */
export function createSignInSteps(
  account: SignInAccount,
  method: GuidedMethod | null,
): GuideStep[] {
  const site = findSignInSite(account.domain);
  const finalSteps = site?.finalStep ? [site.finalStep] : [];
  if (method === null) {
    return [
      createOpenStep(account, site),
      {
        text: 'In your account settings, look for "Security", "Passkeys" or "Two-step verification".',
      },
      {
        text: 'Turn on the best one offered: a passkey, then an authenticator app, then text codes.',
      },
      RECOVERY_CODES_STEP,
      {
        text: 'If none is offered, give this account a long password that you use nowhere else.',
      },
      ...finalSteps,
    ];
  }
  const customSteps = site?.customSteps?.[method];
  if (customSteps) {
    return [...customSteps, ...finalSteps];
  }
  return [
    ...(method === 'app' ? [INSTALL_AUTHENTICATOR_STEP] : []),
    createOpenStep(account, site),
    createFindSettingStep(site, method),
    createActivationStep(site, method),
    ...CONFIRMATION_STEPS[method],
    RECOVERY_CODES_STEP,
    ...finalSteps,
  ];
}

function createOpenStep(
  account: SignInAccount,
  site: SignInSite | undefined,
): GuideStep {
  const name = site?.name ?? account.label;
  const text = site?.signInProvider
    ? `${name} sign-in goes through ${site.signInProvider}. Sign in to that account.`
    : `Sign in to ${name}, in its app or on its website.`;
  if (account.domain === '') {
    return {text};
  }
  const url =
    site?.links.securitySettings ?? `https://${site?.domain ?? account.domain}`;
  return {text, link: {label: `Open ${site?.name ?? account.domain}`, url}};
}

function createFindSettingStep(
  site: SignInSite | undefined,
  method: GuidedMethod,
): GuideStep {
  const isPasskey = method === 'passkey';
  const menuPath = isPasskey ? site?.passkeyMenuPath : site?.menuPath;
  const settingName =
    isPasskey && !site?.isPasskeySecondStep
      ? '"Passkeys"'
      : '"Two-step" or "Two-factor"';
  const text = menuPath
    ? `Look for ${menuPath.join(', then ')}. The names may differ a little.`
    : `In the security settings, look for ${settingName}.`;
  const helpUrl =
    (isPasskey ? site?.links.passkeyHelp : undefined) ??
    site?.links.twoStepHelp;
  return site && helpUrl
    ? {text, link: {label: `Open ${site.name} help`, url: helpUrl}}
    : {text};
}

function createActivationStep(
  site: SignInSite | undefined,
  method: GuidedMethod,
): GuideStep {
  const text =
    method === 'passkey' && site?.isPasskeySecondStep
      ? 'Add a passkey as your second step. It may be called a security key, or face or touch unlock.'
      : ACTIVATION_TEXTS[method];
  const note = site?.methodNotes?.[method];
  return {text: note ? `${text} ${note}` : text};
}
