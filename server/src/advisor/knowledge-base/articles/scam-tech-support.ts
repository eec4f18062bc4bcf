import type {Article} from '../article.js';

export const SCAM_TECH_SUPPORT_ARTICLES: readonly Article[] = [
  {
    id: 'scam-remote-access',
    title: 'A scammer got into your computer',
    questions: [
      'I let a fake tech support person into my computer',
      'my grandma gave a caller remote access to her laptop',
      'they had me install anydesk or teamviewer',
      'I called the number on a popup and paid them to fix my pc',
      'I shared my screen with a scammer',
      'my dad let someone from microsoft control his pc',
      'they were connected to my computer for an hour',
      'the fake apple support had me download an app',
      'I logged in to my bank while they were watching',
      'is the computer safe to use after a tech support scam',
      'my mother paid for fake virus removal',
      'they locked my computer and want money',
      'I called a fake printer support number',
      'a scammer had access to my computer, what could they have taken',
      'my elderly neighbor let a caller on to her pc',
      'they showed me errors on my computer and charged me',
      'I gave them the code to connect to my laptop',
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
      'a red screen says windows defender found a trojan and I cannot close it',
      'safari says my iphone has been hacked',
      'a caller says my computer is sending errors',
      'apple security alert with a phone number',
      'a website says my device is damaged and to install a cleaner',
      'is this virus warning real',
      'someone from windows support phoned me',
      'a robocall from apple says my icloud was breached and to press 1',
      'someone called claiming to be from microsoft about my computer',
      'my internet provider supposedly called to say that I am hacked',
      'my computer started beeping and says not to turn it off and to call a number',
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
    id: 'scam-fake-invoice',
    title: 'A bill or receipt for something you did not buy',
    questions: [
      'I got an invoice for a norton or geek squad renewal I never ordered',
      'paypal email says I was charged and to call this number to cancel',
      'amazon called about an iphone order I did not make',
      'they say they refunded too much and I have to send it back',
      'email says my antivirus auto renewed for 399 dollars',
      'I got a paypal invoice or money request from a stranger',
      'order confirmation for something I did not buy with a number to call',
      'a robocall says there is a suspicious charge on my amazon account',
      'text about an apple pay charge says call if this was not you',
      'they typed an extra zero on the refund',
    ],
    keywords:
      'invoice receipt renewal subscription refund norton mcafee geek squad order confirmation',
    opening:
      'This is usually a refund scam. There is no charge. They want you to call, then they ask for remote access or claim they refunded too much. Such invoices can even arrive through the real PayPal.',
    steps: [
      "Don't call the number, click or pay.",
      'Check your bank statement and the account directly, in the official app.',
      'If there is no charge, report the message as phishing and delete it.',
      'If there is a real unauthorized charge, call the number on your card to dispute it.',
      'If you let them into your computer, disconnect it, uninstall their program and tell your bank.',
    ],
  },
];
