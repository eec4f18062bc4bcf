import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {Bureau, TaskArea} from '../../core/records';
import type {AdvisorTab} from '../domain/advisor/advisorRecords';

export type PaywallReason = 'emailQuota' | 'scamQuota' | 'advisorQuota';

export type AdvisorContext = {
  tab: AdvisorTab;
  /** Prefills the field. It must not contain a site, an address or any other stored detail. */
  question?: string;
  /** The masked text of a scam check. */
  pasted?: string;
};

export type TabParams = {
  Home: undefined;
  Checks: undefined;
  Fixes: {area?: TaskArea} | undefined;
  Advisor: undefined;
  Settings: undefined;
};

export type StackParams = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  ScoreBreakdown: undefined;
  FixDetail: {taskId: string};
  EmailCheck: undefined;
  EmailResult: {checkId: string};
  ScamCheck: undefined;
  /** `maskedText` is the whole checked text, which is known only right after the check. */
  ScamResult: {checkId: string; maskedText?: string};
  ScamRecovery: {checkId?: string} | undefined;
  Sites: undefined;
  AddSite: undefined;
  SiteDetail: {siteId: string};
  SignInList: undefined;
  SignInGuide: {siteId: string};
  CreditFreeze: {bureau?: Bureau} | undefined;
  Brokers: undefined;
  BrokerProfile: undefined;
  BrokerDetail: {brokerKey: string};
  PasswordFindings: undefined;
  Pairing: undefined;
  AdvisorChat: AdvisorContext;
  Paywall: {reason?: PaywallReason} | undefined;
  Family: undefined;
  Privacy: undefined;
  Notices: undefined;
};

export type ScreenProps<Name extends keyof StackParams> =
  NativeStackScreenProps<StackParams, Name>;
