import type {GuideStep} from '../guideStep';

/** Strongest first. */
export const GUIDED_METHODS = ['passkey', 'app', 'sms'] as const;
export type GuidedMethod = (typeof GUIDED_METHODS)[number];

export type SignInSiteEntry = {
  name: string;
  /** As returned by `getCanonicalDomain`. */
  domain: string;
  /** Other names that users search for. */
  otherNames?: readonly string[];
  /** Strongest first. A missing method is one we do not know of, not one the site lacks. */
  supportedMethods: readonly GuidedMethod[];
  /** The passkey follows the password instead of replacing it. */
  isPasskeySecondStep?: boolean;
  /** The service that holds the sign-in, if it is not the site itself. */
  signInProvider?: string;
  links: {
    securitySettings?: string;
    twoStepHelp?: string;
    passkeyHelp?: string;
    changePassword?: string;
  };
  /** Menu labels that lead to the two-step setting, which is the last one. */
  menuPath?: readonly string[];
  /** Menu labels that lead to the passkey setting, which is the last one. */
  passkeyMenuPath?: readonly string[];
  /** Appended to the step that turns the method on. */
  methodNotes?: Partial<Record<GuidedMethod, string>>;
  /** Replaces the standard steps of a method that works differently at this site. */
  customSteps?: Partial<Record<GuidedMethod, readonly GuideStep[]>>;
  /** Follows the steps of every method. */
  finalStep?: GuideStep;
};

export type SignInSite = SignInSiteEntry & {
  /** Other names and alias domains, for search. */
  aliases: readonly string[];
  isEmailProvider: boolean;
  /** Null if no method is known. */
  recommendedMethod: GuidedMethod | null;
};
