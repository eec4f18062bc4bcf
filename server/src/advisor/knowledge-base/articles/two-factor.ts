import type {Article} from '../article.js';

export const TWO_FACTOR_ARTICLES: readonly Article[] = [
  {
    id: 'two-factor-setup',
    title: 'Turning on two-factor sign-in',
    questions: [
      'what is two factor authentication and do I need it',
      'how do I turn on 2fa',
      'is two step verification worth the hassle if my password is strong',
      'which accounts should have two factor first',
      'do I still need a good password if I have 2fa',
    ],
    keywords: '2fa enable turn setup need worth',
    opening:
      'Two-factor sign-in (2FA) asks for a second proof, such as a code, so a stolen password is not enough. You usually need it only on a new device. Keep using a unique password with it.',
    steps: [
      'Start with your email, then banking, your phone carrier and your password manager.',
      'In the account\'s security settings, look for "two-factor" or "2-step verification".',
      'Choose a passkey or an authenticator app if offered. Text codes are still much better than nothing.',
      'Save the backup codes somewhere other than your phone.',
      'Record it under Fixes, in Passkeys and 2FA, which has steps for each site.',
    ],
  },
  {
    id: 'two-factor-authenticator-apps',
    title: 'How authenticator apps work',
    questions: [
      'how does an authenticator app work without internet',
      'which authenticator app should I use',
      'is it safe to keep 2fa codes in my password manager',
      'can I use one authenticator for all my accounts',
    ],
    keywords: 'authenticator app which best offline qr secret work',
    opening:
      'When you scan the setup QR code, the app and the site share a secret key. Each combines it with the time to make the same six-digit code, so it works offline and a SIM swap cannot steal it.',
    steps: [
      'Install a well-known free app, such as Google Authenticator, Microsoft Authenticator or 2FAS. One app works for most sites.',
      "Scan the QR code in the site's security settings, and never share that picture.",
      "Turn on the app's backup or sync, and save each site's backup codes.",
      "Keeping codes in a password manager is convenient, but puts both factors in one place. Keep the manager's own code and your email's in a separate app.",
    ],
  },
  {
    id: 'two-factor-backup',
    title: 'Backing up two-factor codes, or moving to a new phone',
    questions: [
      'what happens to my 2fa if I lose my phone',
      'how do I move my authenticator to a new phone',
      'what are backup codes and where should I keep them',
      'can I have the authenticator on two devices',
      'how do I avoid getting locked out by two factor',
    ],
    keywords:
      'authenticator 2fa backup backupcode transfer move new sync export case',
    opening: 'Set up a second way in now, while you still have the phone.',
    steps: [
      'Get the backup codes, also called recovery codes, for each account. Print them and keep them at home. Each works once.',
      "Turn on the authenticator's cloud backup or sync, and protect that account well.",
      'Add a second method, such as a passkey, a security key or another device.',
      "For a new phone, use the app's transfer or export feature.",
      'Test the codes on the new phone before you erase the old one.',
    ],
  },
  {
    id: 'two-factor-locked-out',
    title: 'Locked out without your two-factor codes',
    questions: [
      'my phone broke and I cannot get my 2fa codes',
      'I deleted my authenticator app and now I cannot log in',
      'I got a new phone and all my authenticator accounts are gone',
      'the code goes to an old phone number that I no longer have',
      'I lost my backup codes and am locked out',
    ],
    keywords:
      'authenticator 2fa locked lost broke wiped reset deleted gone empty old number',
    opening:
      "The authenticator's maker cannot recreate your codes, but there is usually another way into each account.",
    steps: [
      'Reinstall the app and sign in to it, in case it has a cloud backup.',
      'Look for the backup codes or recovery codes you saved at setup.',
      'Find a device that is still signed in, and change the two-factor settings from there.',
      'At sign-in, choose "Try another way". For text codes, your carrier can move your current number to a new phone.',
      "Otherwise use each site's account recovery. It may need ID and take several days.",
      'Once you are in, set up two-factor again and save new backup codes.',
    ],
  },
  {
    id: 'two-factor-code-not-working',
    title: 'A code does not work or does not arrive',
    questions: [
      'my authenticator code keeps saying invalid',
      'I am not receiving the verification text',
      'how do I get my codes when traveling abroad',
    ],
    keywords:
      '2fa code invalid incorrect rejected arriving receiving clock abroad',
    opening:
      "Authenticator codes depend on your phone's clock. Text codes depend on your signal and your carrier.",
    steps: [
      'Set the date and time to automatic, wait for a fresh code, and check that it is for the right account.',
      'For texts, restart the phone and look in blocked or filtered messages.',
      'Choose "Try another way", or use a backup code.',
      'If your phone has suddenly lost all service, call your carrier to rule out a SIM swap.',
      'Before you travel, set up an authenticator app, which works offline.',
    ],
  },
  {
    id: 'two-factor-security-keys',
    title: 'Hardware security keys',
    questions: [
      'do I need a yubikey',
      'what happens if I lose my security key',
      'is a hardware key better than an authenticator app',
    ],
    keywords: 'securitykey hardware physical usb spare',
    opening:
      'A security key is a small device that you tap or plug in. It resists phishing, because it works only on the real site. For most people, a passkey gives similar protection for free.',
    steps: [
      'Get two keys, and register both on each account. Keep the spare at home.',
      'Start with your email and password manager.',
      'Save the backup codes as well.',
      'If you lose one, sign in with the spare and remove the lost key.',
    ],
  },
  {
    id: 'passkey-explained',
    title: 'What a passkey is',
    questions: [
      'what is a passkey and should I use one',
      'are passkeys safer than passwords',
      'how do I set up a passkey',
      'does the website get my fingerprint or face',
      'how can a short pin be more secure than a password',
    ],
    keywords: 'passkey passwordless fingerprint face biometric',
    opening:
      'A passkey signs you in with your fingerprint, face or screen lock. Your device keeps a private key, and the site gets only a public one. It resists phishing, and a breach of the site cannot leak it. Your fingerprint and PIN never leave the device.',
    steps: [
      'In the account\'s security settings, look for "Passkeys" and create one.',
      'Save it to your Apple or Google account or your password manager, so it syncs to your other devices.',
      'Create passkeys only on your own devices, and use a strong screen lock.',
      'Keep a backup way to sign in.',
    ],
  },
  {
    id: 'passkey-and-password',
    title: 'Your password after you add a passkey',
    questions: [
      'what is the point of a passkey if I can still log in with my password',
      'should I delete my password after making a passkey',
      'do I still need two factor with a passkey',
      'why does the site still ask for my password',
    ],
    keywords: 'passkey password still old fallback point replace 2fa',
    opening:
      'On most sites the password still works as a fallback, so it can still be stolen. The passkey helps because you stop typing the password, which is how phishing catches it.',
    steps: [
      'Make the password long and unique, and keep it in a password manager.',
      'Leave two-factor sign-in turned on.',
      'Be suspicious if a page suddenly asks for the password instead of the passkey.',
      'If the site lets you remove the password, first add a second passkey and save the recovery codes.',
    ],
  },
  {
    id: 'passkey-devices',
    title: 'Passkeys on a lost, new or different device',
    questions: [
      'what happens to my passkeys if I lose my phone',
      'how do I use a passkey on another computer',
      'can I move passkeys from iphone to android',
      'where are my passkeys stored and can a thief use them',
      'my passkey is not working',
    ],
    keywords: 'passkey lose lost device sync transfer switch another stored',
    opening:
      "Most passkeys sync, encrypted, through iCloud Keychain, Google Password Manager or your own password manager. They return when you sign in on a new phone. A thief can't use them without your screen lock.",
    steps: [
      'Check that sync is on, and that you can recover that account without your phone.',
      'On another computer, choose to sign in with a phone and scan the QR code.',
      'When you switch between iPhone and Android, use a password manager that works on both, or create new passkeys first.',
      "If a passkey is gone, use your password, backup codes or the site's account recovery. Then remove the old passkey and add a new one.",
    ],
  },
];
