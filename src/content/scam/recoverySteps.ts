import type {GuideStep} from '../guideStep';
import {OFFICIAL_CONTACTS} from '../officialContacts';

/** Most urgent first. */
export const URGENCIES = ['now', 'today', 'soon'] as const;
export type Urgency = (typeof URGENCIES)[number];

export type RecoveryStep = {urgency: Urgency; minutes: number; step: GuideStep};

/** Declaration order breaks ties between steps of equal urgency. */
export const RECOVERY_STEPS = {
  disconnectDevice: {
    urgency: 'now',
    minutes: 1,
    step: {
      text: 'Hang up, and turn off Wi-Fi and data on the device they reached. Use another device for calls and passwords if you can.',
    },
  },
  stopContact: {
    urgency: 'now',
    minutes: 1,
    step: {text: 'Stop replying, and send nothing more.'},
  },
  recallWire: {
    urgency: 'now',
    minutes: 15,
    step: {
      text: 'Call your bank and say the transfer was a scam. Ask them to reverse it.',
    },
  },
  recallWesternUnion: {
    urgency: 'now',
    minutes: 10,
    step: {
      text: 'Call Western Union with your receipt. Ask them to stop or reverse the transfer.',
      phone: '800-448-1492',
    },
  },
  recallMoneyGram: {
    urgency: 'now',
    minutes: 10,
    step: {
      text: 'Call MoneyGram with your receipt. Ask them to stop or reverse the transfer.',
      phone: '800-926-9400',
    },
  },
  interceptMail: {
    urgency: 'now',
    minutes: 10,
    step: {
      text: 'If you sent it by US mail, call the postal inspectors and ask them to stop the package. Otherwise call the delivery company.',
      phone: '877-876-2455',
    },
  },
  reportGiftCard: {
    urgency: 'now',
    minutes: 10,
    step: {
      text: 'Call the gift card company at the number on the card. Say it was a scam and ask for a refund.',
    },
  },
  reportPaymentApp: {
    urgency: 'now',
    minutes: 10,
    step: {
      text: 'Report the payment as a scam in the app. Tell the linked bank or card too, and ask for it back. A refund is not certain.',
    },
  },
  replaceCard: {
    urgency: 'now',
    minutes: 10,
    step: {
      text: 'Call the number on the back of your card. Say a scammer has it, and ask for a new card number.',
    },
  },
  disputeCharge: {
    urgency: 'now',
    minutes: 5,
    step: {
      text: 'Ask the card company to reverse the charge. Do it now, since there are time limits.',
    },
  },
  reportFakeCheck: {
    urgency: 'now',
    minutes: 10,
    step: {
      text: "Tell your bank the check may be fake. Don't spend the money or send any back.",
    },
  },
  alertBank: {
    urgency: 'now',
    minutes: 10,
    step: {
      text: 'Call your bank at the number on your card or statement. Say what happened and ask them to protect your accounts.',
    },
  },
  reportCryptocurrency: {
    urgency: 'now',
    minutes: 10,
    step: {
      text: "Tell the exchange or crypto ATM company you used. These payments usually can't be undone, but ask.",
    },
  },
  closePage: {
    urgency: 'now',
    minutes: 1,
    step: {
      text: "Close the page. Don't type anything into it or open anything it downloaded.",
    },
  },
  changePassword: {
    urgency: 'now',
    minutes: 3,
    step: {
      text: 'Go to the real site or app and change that account\'s password. If you are locked out, choose "Forgot password".',
    },
  },
  signOutDevices: {
    urgency: 'now',
    minutes: 2,
    step: {text: "In that account's settings, sign out of all other devices."},
  },
  changeKeyPasswords: {
    urgency: 'now',
    minutes: 10,
    step: {
      text: "From a device they didn't reach, change your email and bank passwords.",
    },
  },
  reviewRecoveryDetails: {
    urgency: 'today',
    minutes: 3,
    step: {
      text: "Check the account's recent activity, backup email and phone number. Remove anything that isn't yours.",
    },
  },
  changeReusedPasswords: {
    urgency: 'today',
    minutes: 5,
    step: {text: 'Change that password anywhere else you use it.'},
  },
  removeRemoteApp: {
    urgency: 'today',
    minutes: 5,
    step: {
      text: 'Remove any app they had you install. Ask someone you trust if you need a hand.',
    },
  },
  scanDevice: {
    urgency: 'today',
    minutes: 10,
    step: {
      text: 'Update your device. If anything was downloaded or installed, run a security scan.',
    },
  },
  freezeCredit: {
    urgency: 'today',
    minutes: 30,
    step: {
      text: 'Freeze your credit at all four bureaus. It is free. Credit freeze, in the Fixes tab, shows you how.',
    },
  },
  reportIdentityTheft: {
    urgency: 'today',
    minutes: 15,
    step: {
      text: 'Tell IdentityTheft.gov what you shared. You will get a free recovery plan.',
      ...OFFICIAL_CONTACTS.identityTheft,
    },
  },
  turnOnTwoStep: {
    urgency: 'today',
    minutes: 3,
    step: {text: 'Turn on two-step sign-in for that account.'},
  },
  keepEvidence: {
    urgency: 'today',
    minutes: 3,
    step: {
      text: 'Keep the messages, receipts and any gift cards. You may need them for a claim.',
    },
  },
  reportToFbi: {
    urgency: 'today',
    minutes: 10,
    step: {text: 'Report the loss to the FBI today.', ...OFFICIAL_CONTACTS.fbi},
  },
  getIrsPin: {
    urgency: 'soon',
    minutes: 15,
    step: {
      text: 'Get a free Identity Protection PIN from the IRS. It blocks tax returns filed without it.',
      ...OFFICIAL_CONTACTS.irsPin,
    },
  },
  reviewStatements: {
    urgency: 'soon',
    minutes: 5,
    step: {
      text: "Watch your statements for the next few months. Report any charge you don't recognize.",
    },
  },
  reportToFtc: {
    urgency: 'soon',
    minutes: 5,
    step: {
      text: 'Report the scam to the Federal Trade Commission (FTC).',
      ...OFFICIAL_CONTACTS.ftc,
    },
  },
  refuseRecoveryOffers: {
    urgency: 'soon',
    minutes: 1,
    step: {
      text: 'Say no to anyone who offers to get your money back for a fee. That is very likely a second scam.',
    },
  },
  callHelpline: {
    urgency: 'soon',
    minutes: 5,
    step: {
      text: "You don't have to handle this alone. If you are an older adult, the National Elder Fraud Hotline can help.",
      phone: '833-372-8311',
    },
  },
} satisfies Record<string, RecoveryStep>;

export type RecoveryStepId = keyof typeof RECOVERY_STEPS;
