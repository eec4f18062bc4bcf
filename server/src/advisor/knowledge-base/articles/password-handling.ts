import type {Article} from '../article.js';

export const PASSWORD_HANDLING_ARTICLES: readonly Article[] = [
  {
    id: 'password-storage-by-sites',
    title: 'How websites store your password',
    questions: [
      'why can a site not just tell me my password when I forget it',
      'a website emailed me my password in plain text',
      'what does it mean that leaked passwords were hashed and salted',
      'can employees of a website see my password',
      'how does a site know my new password matches an old one',
      'the welcome email included my password',
      'the forgot password link sent me my actual password',
      'why do I have to reset instead of getting the old password back',
      'the breached passwords were encrypted, am I fine',
      'the phone rep could read my password',
      'can a hash be reversed',
      'the bank asks for the third and fifth character of my password',
      'do websites know my password',
      'what is salting',
      'is it bad that a site can show me my password',
      'how do sites check my password without storing it',
      'why does the site say my new password is too similar',
    ],
    keywords:
      'password hash salted encrypted plain text plaintext store reset emailed bcrypt welcome',
    opening:
      'A careful site never keeps your password. It stores a hash, a scrambled one-way fingerprint, and compares it when you sign in. That is why it can reset your password but cannot tell you the old one.',
    steps: [
      'If a site can show or email your password, it is keeping it in plain text or a reversible form. That is unsafe, so tell them and store little there.',
      'Change that password, and anywhere you reused the same password.',
      'If hashed passwords leak, change yours anyway. Short or common ones can be cracked.',
      'Use a unique password for every site, kept in a password manager.',
    ],
  },
  {
    id: 'password-exposed-by-mistake',
    title: 'You showed or typed your password in the wrong place',
    questions: [
      'I accidentally typed my password into the username box or a search bar',
      'I pasted my password in a chat by mistake',
      'someone saw me type my password',
      'I entered my email password on a different website',
      'I forgot to log out on a public or shared computer',
      'I googled my password by accident',
      'I texted my password to the wrong person',
      'my password was visible on a screen share or stream',
      'I left my account signed in at the library',
      'I tried several of my other passwords on the wrong site',
      "I logged in on a friend's phone, can they get in",
    ],
    keywords:
      'password accidentally mistake wrong field box pasted saw shoulder library logout',
    opening:
      'The risk is often small, but what you type can be kept in logs and history. Changing the password takes a minute and settles it.',
    steps: [
      'From your own device, change the password, and anywhere you reused it.',
      'In the security settings, sign out of all other devices.',
      'Delete the message, search history or saved login if you can.',
      'Turn on two-factor sign-in, and review recent activity.',
      'Let a password manager fill in passwords. It offers them only on the right site.',
    ],
  },
  {
    id: 'password-writing-down',
    title: 'Writing passwords down',
    questions: [
      'is it ok to write my passwords in a notebook',
      'I keep my passwords in a notes app or spreadsheet',
      'where is the best place to keep all my passwords',
      'how can my elderly mother keep track of her passwords',
      'my passwords are on a sticky note by the monitor',
      'is a password book safe',
      'I store my logins in a google doc or word file',
      'is a locked note on my phone good enough for passwords',
      'I email passwords to myself',
      'is a password protected excel sheet secure',
      'paper or password manager',
    ],
    keywords:
      'password write written paper notebook book notes spreadsheet excel document track',
    opening:
      'A paper notebook kept somewhere safe at home is fine, and far better than reusing passwords. An ordinary note, email or spreadsheet is riskier, because it is not encrypted from anyone who gets into your device or account.',
    steps: [
      'Keep the notebook in a locked drawer, not in a bag or beside the computer.',
      'Write a long, unique password for each account.',
      'Move passwords from notes and files into a password manager, which is encrypted and fills them in for you.',
      'Delete the old file, and empty the trash.',
    ],
  },
  {
    id: 'password-sharing',
    title: 'Sharing a password',
    questions: [
      'what is the safest way to send someone a password',
      'is it ok to share my streaming login with family',
      'my partner or boss wants my password',
      'customer support asked for my password',
      'an app asks for my bank username and password to link my account',
      'how do my wife and I share logins safely',
      'the IT guy wants my password',
      'my landlord or lender wants my online banking login to verify income',
      'is plaid or mint safe',
      'is it ok to text a password',
      'I gave my password to a friend and regret it',
      'a repair tech asks for my password',
    ],
    keywords:
      'password share send give ask spouse partner boss support netflix plaid link',
    opening:
      "Never give a password to someone who contacts you, including support staff. Real companies don't ask. With people you trust, share as little as you can.",
    steps: [
      'Prefer a family plan, guest access or a separate login.',
      "If you must share, use a password manager's sharing feature instead of text or email.",
      'Make it a unique password that you use nowhere else.',
      "To link a bank, prefer services that send you to the bank's own site to sign in, and revoke access you no longer need.",
      'Change the password and sign out other devices when the sharing ends.',
    ],
  },
];
