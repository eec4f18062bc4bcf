import type {DataClassTable, SharedAdvice} from '../types';

const MESSAGES: SharedAdvice = {
  severity: 'medium',
  action: 'Change any password or account number you wrote in them.',
  stepIds: ['reviewMessages', 'refuseBlackmail'],
};

const SUPPORT: SharedAdvice = {
  severity: 'low',
  action: 'Expect fake support staff who know about your case.',
  stepIds: ['ignoreFakeMessages'],
};

const POSTS: SharedAdvice = {
  severity: 'low',
  action: 'Assume that others can link these to you.',
  stepIds: ['ignoreFakeMessages'],
};

export const COMMUNICATION_CLASSES: DataClassTable = {
  'Private messages': {label: 'Private messages', ...MESSAGES},
  'Email messages': {label: 'Emails', ...MESSAGES},
  'SMS messages': {label: 'Text messages', ...MESSAGES},
  'Chat logs': {label: 'Chats', ...MESSAGES},
  'AI prompts': {label: 'AI chats', ...MESSAGES},
  'Audio recordings': {
    label: 'Voice recordings',
    severity: 'medium',
    action: 'Warn family that a voice on the phone can be faked.',
    stepIds: ['warnFamily'],
  },
  'Support tickets': {label: 'Help requests', ...SUPPORT},
  'Customer service records': {label: 'Customer service records', ...SUPPORT},
  'Customer interactions': {label: 'Contacts with the company', ...SUPPORT},
  'Customer feedback': {label: 'Customer feedback', ...SUPPORT},
  'Warranty claims': {label: 'Warranty claims', ...SUPPORT},
  'Forum posts': {label: 'Forum posts', ...POSTS},
  Comments: {label: 'Comments', ...POSTS},
  'Survey results': {label: 'Survey answers', ...POSTS},
};
