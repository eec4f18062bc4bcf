import type {Article} from '../article.js';

export const PASSWORD_MANAGER_ARTICLES: readonly Article[] = [
  {
    id: 'manager-safety',
    title: 'Are password managers safe?',
    questions: [
      'are password managers really safe',
      'is a password manager not putting all my eggs in one basket',
      'what if the password manager company gets hacked',
      'can the company see my passwords in the cloud',
      'why should I trust a password manager',
    ],
    keywords:
      'manager vault trust safe eggs basket single failure cloud encrypted',
    opening:
      "For almost everyone, a password manager is much safer than reusing passwords. A good one encrypts your vault on your device with your master password, so the company can't read it. This is called zero-knowledge or end-to-end encryption.",
    steps: [
      'Pick a well-known manager that publishes independent security audits.',
      'Use a long, unique master password, such as six random words. It is what protects a stolen vault.',
      'Turn on two-factor sign-in for the manager.',
      'Print the recovery code and keep it at home.',
      'Keep your devices locked and updated. Malware on a device can read an open vault.',
    ],
  },
  {
    id: 'manager-getting-started',
    title: 'Choosing and starting a password manager',
    questions: [
      'which password manager should I use',
      'how does a password manager work and how do I start',
      'I cannot remember all my passwords',
      'is a free password manager good enough',
      'how do I move my passwords to another manager',
      'how do I get my passwords on another computer',
    ],
    keywords:
      'manager recommend best choose start setup free switch import export remember autofill',
    opening:
      'A password manager creates a unique password for each site, keeps them encrypted and fills them in on all your devices. The free ones from Apple and Google are good. Bitwarden, 1Password and Proton Pass work across different brands of device.',
    steps: [
      'Install one on your phone and computer, from the official store.',
      'Choose a long master password, and keep a paper copy with the recovery code.',
      'Turn on two-factor sign-in and autofill.',
      'Import saved passwords from your browser or old manager. Delete the export file afterward, since anyone can read it.',
      'Replace reused passwords a few at a time, starting with email and banking.',
    ],
  },
  {
    id: 'manager-in-browser',
    title: 'Saving passwords in your browser or phone',
    questions: [
      'is it safe to let chrome save my passwords',
      'is icloud keychain or google password manager good enough',
      'should I click remember password or stay logged in',
      'is the browser as good as a separate password manager',
    ],
    keywords:
      'password browser chrome firefox safari edge keychain save built autofill remember',
    opening:
      'Yes, on your own device. The built-in password manager is encrypted and far better than reusing passwords. The weak spots are someone using your unlocked device, malware, and the account that syncs them.',
    steps: [
      'Protect your Google, Apple or Microsoft account with a unique password and two-factor sign-in.',
      'Use a screen lock, and require it or a master password before passwords are filled or shown.',
      'Never save passwords on a shared or public computer.',
      'Run the built-in password checkup.',
      'Consider a dedicated password manager if you use several browsers or share logins.',
    ],
  },
  {
    id: 'manager-master-password',
    title: 'A forgotten master password',
    questions: [
      'I forgot my master password and am locked out of my vault',
      'what happens if I lose access to my password manager',
      'where should I keep my master password',
      'how can my family get my passwords if I die',
    ],
    keywords:
      'manager master vault forgot locked emergency kit die death recover backup',
    opening:
      "Most password managers can't reset a master password, because they never have it. You may still have a way in.",
    steps: [
      "Look for a device that is still unlocked or opens with your face or fingerprint. Don't sign out. Export or copy your passwords from it.",
      'Try the hint, recovery code, emergency kit or emergency contact.',
      'If nothing works, start a new vault and reset each password, beginning with your email.',
      'Write down the new master password and recovery code, and keep that backup somewhere safe.',
      'Set up emergency access for someone you trust.',
    ],
  },
  {
    id: 'manager-breached',
    title: 'Your password manager was breached',
    questions: [
      'lastpass got hacked, what should I do',
      'someone logged in to my password manager',
      'my vault was stolen in a breach, do I need to change everything',
    ],
    keywords: 'manager vault breach hacked stolen compromised',
    opening:
      'A stolen vault is encrypted, but thieves can keep guessing its master password. If yours was short or reused, or someone signed in, treat everything inside as exposed.',
    steps: [
      'From a device you trust, set a new, long master password and sign out all sessions.',
      "Change the passwords stored inside, starting with email and banking. A new master password doesn't protect a copy that was already taken.",
      'Turn on two-factor sign-in, and replace any backup codes kept in the vault.',
      'If it held a crypto recovery phrase, move the funds to a new wallet.',
      'Watch for phishing that pretends to come from the manager.',
    ],
  },
];
