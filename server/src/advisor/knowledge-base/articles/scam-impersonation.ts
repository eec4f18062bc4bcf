import type {Article} from '../article.js';

export const SCAM_IMPERSONATION_ARTICLES: readonly Article[] = [
  {
    id: 'scam-bank-impersonation',
    title: 'A call or text from "your bank"',
    questions: [
      'someone called saying they are from my bank fraud department',
      'I got a text from my bank asking if I made a purchase, is it real',
      'the caller says I must move my money to a safe account',
      'the call came from the real bank number and they knew my details',
    ],
    keywords:
      'bank caller called text fraud department alert safe account move claiming',
    opening:
      'Caller ID can be spoofed, and scammers often know your details. A real bank never asks you to move money to keep it safe, or to give your PIN, password or a sign-in code.',
    steps: [
      "Hang up. Don't reply or click.",
      "Call the number on the back of your card, or use the bank's official app.",
      'Never share a code, send a Zelle payment "to yourself" or hand your card to a courier.',
      'If you shared anything or moved money, tell the real fraud department now and change your password.',
      'Report it at reportfraud.ftc.gov.',
    ],
  },
  {
    id: 'scam-government-impersonation',
    title: 'Threats from "the IRS", "the police" or a utility',
    questions: [
      'a caller says my social security number has been suspended',
      'the irs called and says I owe taxes and will be arrested',
      'the sheriff says there is a warrant because I missed jury duty',
      'the electric company says they will shut off my power unless I pay now',
      'customs says they seized a package with drugs in my name',
      'medicare called and asked for my number',
    ],
    keywords:
      'irs government police sheriff warrant arrest jury suspended customs medicare officer agent utility shut fbi',
    opening:
      'This is an impersonation scam. Agencies normally write by mail first. They do not threaten arrest over the phone, suspend Social Security numbers, or take gift cards, crypto or payment apps.',
    steps: [
      "Hang up and don't pay. Caller ID and badge numbers can be spoofed.",
      'If you are unsure, contact the agency or utility directly, using its official website or your bill.',
      'If you gave your Social Security number, freeze your credit and go to identitytheft.gov.',
      'If you paid, call your bank or the payment company now.',
      'Report it at reportfraud.ftc.gov. Social Security scams also go to oig.ssa.gov/report.',
    ],
  },
  {
    id: 'scam-remote-access',
    title: 'A scammer got into your computer',
    questions: [
      'I let a fake tech support person into my computer',
      'my grandma gave a caller remote access to her laptop',
      'they had me install anydesk or teamviewer',
      'I called the number on a popup and paid them to fix my pc',
      'I shared my screen with a scammer',
    ],
    keywords:
      'remote access tech support anydesk teamviewer ultraviewer control computer let microsoft',
    opening:
      'This is a tech support scam, and it fools many careful people. Assume they saw what was on the device and may still be able to connect.',
    steps: [
      'Disconnect the device from the internet, and stop answering their calls.',
      'Call your bank. Ask it to protect your accounts, dispute any payment and replace the card.',
      'From another device, change your passwords, starting with email and banking.',
      'Uninstall the remote access program, such as AnyDesk or TeamViewer, and run a full scan. A reset or a trusted repair shop is safest.',
      'If tax or ID documents were on it, freeze your credit.',
      'Report it at reportfraud.ftc.gov. A later call offering a refund is the same scam.',
    ],
  },
  {
    id: 'scam-virus-popup',
    title: 'A pop-up or caller says you have a virus',
    questions: [
      'a popup says my computer is infected and to call microsoft',
      'my phone says it has 13 viruses',
      'my screen is locked with a loud alarm and a support number',
      'I keep getting mcafee virus notifications in the corner',
      'a captcha told me to press keys and paste a command',
    ],
    keywords:
      'popup virus warning infected alarm notification browser support defender captcha',
    opening:
      'This is almost always a fake warning from a web page, used in tech support scams. Real security alerts never give you a phone number, and Microsoft and Apple do not call about viruses.',
    steps: [
      "Don't call, pay, install anything, paste a command or allow remote access.",
      "Close the tab or the browser. If it won't close, restart the device.",
      "In the browser's settings, remove sites allowed to send notifications, and any extension you don't know.",
      'Run a scan with your built-in security software.',
      'If you installed or ran something, disconnect, scan, and change your passwords from another device.',
    ],
  },
  {
    id: 'scam-family-emergency',
    title: 'A relative, friend or boss urgently needs money',
    questions: [
      'someone called sounding like my grandson saying he is in jail and needs bail',
      'I got a text saying hi mom this is my new number',
      'my boss emailed asking me to buy gift cards',
      'a friend messaged me asking for money, is it really them',
      'can scammers clone a voice with ai',
      'they say they kidnapped my daughter',
    ],
    keywords:
      'grandson grandchild bail jail kidnapped voice ai deepfake boss ceo pastor favor emergency',
    opening:
      'Scammers pose as someone you know, using a hacked account, a new number or a cloned voice. Urgency, secrecy and gift cards give them away.',
    steps: [
      "Don't send money or gift card numbers, or hand cash to a courier.",
      'Hang up and call the person on the number you already have. If there is no answer, try someone close to them.',
      'Ask something only they would know. Agree on a family code word for next time.',
      'If you believe someone is really in danger, call 911.',
      'If you paid, call your bank or the gift card company now, and report it at reportfraud.ftc.gov.',
    ],
  },
  {
    id: 'scam-debt-collector',
    title: 'A collector calls about a debt you do not know',
    questions: [
      'a debt collector says I owe money for a loan I never had',
      'they say I will be served papers unless I pay today',
      'how do I know if a collection agency is legit',
      'a company offers student loan forgiveness for a fee',
    ],
    keywords:
      'debt collector collection agency owe served lawsuit validation forgiveness',
    opening:
      'It may be a fake collector, a mistake or identity theft. A real collector must give you written details of the debt and may not threaten arrest.',
    steps: [
      "Don't pay or confirm personal details on the call.",
      'Ask for a written validation notice, and dispute it in writing within 30 days.',
      'Contact the original lender yourself, and check your credit reports at annualcreditreport.com.',
      'If someone used your name, make an identity theft report at identitytheft.gov.',
      'Never ignore real court papers. Confirm them with the court.',
      'Report abuse or upfront "debt relief" fees to the CFPB at consumerfinance.gov/complaint.',
    ],
  },
  {
    id: 'scam-sextortion',
    title: 'Someone threatens to share intimate pictures',
    questions: [
      'I sent nudes and now they are blackmailing me',
      'someone is threatening to send my photos to my family and friends unless I pay',
      'a girl I met online recorded our video chat and wants money',
      'my teenager is being extorted over pictures',
      'my ex posted my private photos, how do I get them taken down',
    ],
    keywords:
      'sextortion nudes naked intimate explicit photos video recorded blackmail threat followers',
    opening:
      "This is sextortion. It is a crime, and it is not your fault. Don't pay, because paying usually brings more demands. Many blackmailers move on once they are ignored.",
    steps: [
      'Save screenshots of the threats and the profile. Then stop replying and block them.',
      'Make your social accounts private, and report the account to the platform.',
      'Report it at ic3.gov or to the police. For anyone under 18, use report.cybertip.org.',
      'StopNCII.org for adults, and takeitdown.ncmec.org for minors, can help keep images off major sites.',
      "Don't hire anyone who promises to delete them for a fee.",
      'Tell someone you trust. If you feel hopeless, call or text 988 at any hour.',
    ],
  },
  {
    id: 'scam-violent-threats',
    title: 'A scammer is threatening you',
    questions: [
      'someone says they are from the cartel and will hurt my family',
      'the scammer knows my address and is threatening to come to my house',
      "a dating match's father says she is underage and wants money",
      'I texted an escort and now her boss is threatening me',
      'I got a hitman text with gory pictures',
    ],
    keywords:
      'threat kill hurt cartel hitman escort pimp underage father scared gory violence',
    opening:
      'Threats that come with a demand for money are nearly always a bluff, sent from far away to many people. Your address and relatives probably came from a people-search site.',
    steps: [
      "Don't pay or reply. Paying brings more demands.",
      'Save screenshots, then block every number they use.',
      'Make your social accounts private, and opt out of people-search sites.',
      'Report it at ic3.gov. Tell the police if you know the person or feel unsafe, and call 911 in an emergency.',
    ],
  },
  {
    id: 'scam-recovery-offer',
    title: 'Someone offers to recover your money or account',
    questions: [
      'a company says they can get back the money I lost to a scam',
      'someone on instagram says they know a hacker who can recover my account',
      'are crypto recovery services legit',
    ],
    keywords:
      'recovery service agent expert offer hire recover funds fee ethical',
    opening:
      'This is a recovery scam. They target people who were already scammed, and may pose as lawyers, hackers or officials. Only your bank, the platform or law enforcement can get anything back, and they charge no fee.',
    steps: [
      "Don't pay or share logins. Block them.",
      "Contact your bank or the platform's official support yourself.",
      'Report both scams at ic3.gov and reportfraud.ftc.gov.',
      'Expect more offers, and ignore them all.',
    ],
  },
];
