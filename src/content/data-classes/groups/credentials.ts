import type {DataClassTable} from '../types';

export const CREDENTIAL_CLASSES: DataClassTable = {
  Passwords: {
    label: 'Passwords',
    severity: 'critical',
    action: 'Change it here and anywhere you reused it.',
    actionWithoutSite: 'Change old and reused passwords, email first.',
    stepIds: ['changePassword', 'changeReusedPasswords', 'turnOnTwoStep'],
  },
  'Historical passwords': {
    label: 'Old passwords',
    severity: 'high',
    action: 'Stop using your old passwords on any site.',
    stepIds: ['changeReusedPasswords', 'turnOnTwoStep'],
  },
  'Password hints': {
    label: 'Password hints',
    severity: 'high',
    action: 'Change any password the hint could give away.',
    stepIds: ['changePassword', 'changeReusedPasswords'],
  },
  'Password strengths': {
    label: 'Password strength ratings',
    severity: 'medium',
    action: 'Replace a short password with a long one.',
    stepIds: ['changePassword'],
  },
  'Auth tokens': {
    label: 'Stay-signed-in keys',
    severity: 'high',
    action: 'Sign out of all devices, then sign in again.',
    stepIds: ['signOutDevices', 'changePassword'],
  },
  'Security questions and answers': {
    label: 'Security questions and answers',
    severity: 'high',
    action: 'Change these answers wherever you gave them.',
    stepIds: ['changeSecurityAnswers'],
  },
  'Mothers maiden names': {
    label: "Mothers' maiden names",
    severity: 'high',
    action: 'Stop using this name as a security answer.',
    stepIds: ['changeSecurityAnswers'],
  },
  PINs: {
    label: 'PINs',
    severity: 'high',
    action: 'Pick a new PIN wherever you used this one.',
    stepIds: ['changePin'],
  },
  'Recovery email addresses': {
    label: 'Backup email addresses',
    severity: 'medium',
    action: 'Protect your backup email with two-step sign-in.',
    stepIds: ['secureRecoveryEmail'],
  },
  'Encrypted keys': {
    label: 'Locked wallet or account keys',
    severity: 'high',
    action: 'Change the password that locks them, and move any funds.',
    stepIds: ['changePassword', 'moveCryptocurrency'],
  },
  'Mnemonic phrases': {
    label: 'Crypto recovery phrases',
    severity: 'critical',
    action: 'Move your funds to a new wallet now.',
    stepIds: ['moveCryptocurrency'],
  },
  'Biometric data': {
    label: 'Face, voice or fingerprint data',
    severity: 'high',
    action: 'Add a PIN to accounts that rely on these.',
    stepIds: ['preferOtherIdentityChecks', 'reportIdentityMisuse'],
  },
};
