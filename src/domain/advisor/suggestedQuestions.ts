import type {TaskArea} from '../../../core/records';
import type {AdvisorTab} from './advisorRecords';

/** Fixed text, so that a suggestion never carries a stored detail. */
export const SUGGESTED_QUESTIONS: Record<AdvisorTab, readonly string[]> = {
  Home: [
    'What are the basics of staying safe online?',
    'How does my security score work?',
    'Someone got into my account. What do I do?',
  ],
  Checks: [
    'What do I do if my email is in a breach?',
    'How can I tell if a text is a scam?',
    'Is my information on the dark web?',
  ],
  Fixes: [
    'How do I make a strong password?',
    'How do I freeze my credit?',
    'How do I turn on two-factor sign-in?',
  ],
  Advisor: [
    'What are the basics of staying safe online?',
    'I clicked a suspicious link. What now?',
    'Are password managers safe?',
  ],
  Settings: [
    'What does this app send and keep?',
    'How do I share a Family plan?',
    'How do I delete my data from this app?',
  ],
  Email: [
    'What do I do if my email is in a breach?',
    'Why am I in a breach at a company I never heard of?',
    'My phone number and address leaked. What now?',
  ],
  Scam: [
    'I clicked a suspicious link. What now?',
    'Where do I report a scam?',
    'How do I confirm that a message is real?',
  ],
  Sites: [
    'A site I use was breached. What should I do?',
    'How do alerts for watched sites work?',
    'Is it risky to use the same password on several sites?',
  ],
  Passwords: [
    'My password appeared in a leak. What now?',
    'How do I choose a password manager?',
    'How do I make a strong password?',
  ],
  Brokers: [
    'How do data brokers get my information?',
    'My listing came back after I opted out. What now?',
    'Are paid removal services worth it?',
  ],
  Freeze: [
    'Does a freeze affect my credit score?',
    'How do I lift a freeze for a loan?',
    'Is a credit lock the same as a freeze?',
  ],
  'Sign-in': [
    'What is a passkey?',
    'How do authenticator apps work?',
    'Are text message codes safe enough?',
  ],
};

/** Prefilled by a fix's "Ask advisor". Fixed text, like the suggestions. */
export const FIX_QUESTIONS: Record<
  TaskArea,
  {advisorTab: AdvisorTab; advisorQuestion: string}
> = {
  email: {
    advisorTab: 'Email',
    advisorQuestion: 'My email was found in a data breach. What should I do?',
  },
  site: {
    advisorTab: 'Sites',
    advisorQuestion: 'A site I use had a data breach. What should I do?',
  },
  scam: {
    advisorTab: 'Scam',
    advisorQuestion: 'How do I report a scam?',
  },
  password: {
    advisorTab: 'Passwords',
    advisorQuestion: 'How do I choose a strong new password?',
  },
  freeze: {
    advisorTab: 'Freeze',
    advisorQuestion: 'How do I freeze my credit?',
  },
  mfa: {
    advisorTab: 'Sign-in',
    advisorQuestion: 'How do I turn on two-step sign-in?',
  },
  broker: {
    advisorTab: 'Brokers',
    advisorQuestion: 'How do I get removed from a people-search site?',
  },
};

/** Prefilled by "Ask advisor about this" on a scam verdict. */
export const VERDICT_QUESTION = 'What should I do about this message?';
