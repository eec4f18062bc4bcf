import type {components} from '../../../core/api.generated';
import type {GuideStep} from '../guideStep';
import {REPORTING_CHANNELS} from './reportingChannels';

type ScamCategory = components['schemas']['ScamResponse']['category'];

export type ScamGuide = {
  name: string;
  /** One line, shown under the verdict. */
  whatToDo: string;
  nextSteps: readonly GuideStep[];
  reportSteps: readonly GuideStep[];
};

const {
  childSafety,
  fbi,
  forwardMessage,
  ftc,
  helpline,
  irs,
  postalInspectors,
  socialSecurity,
} = REPORTING_CHANNELS;

const BLOCK_SENDER: GuideStep = {
  text: 'Block the sender. Keep the message until you have reported it.',
};

export const SCAM_GUIDES: Record<ScamCategory, ScamGuide> = {
  parcel: {
    name: 'Fake delivery notice',
    whatToDo: "Don't tap the link or pay.",
    nextSteps: [
      {text: "Don't tap the link, reply or pay a fee."},
      {
        text: "Expecting a package? Track it from your order, or on the carrier's own site.",
      },
      BLOCK_SENDER,
    ],
    reportSteps: [forwardMessage, postalInspectors, ftc],
  },
  toll: {
    name: 'Fake toll or DMV notice',
    whatToDo: "Don't pay through this message.",
    nextSteps: [
      {text: "Don't tap the link or reply, even if it threatens a fine."},
      {
        text: 'Think you might owe? Use the website or number on your toll tag, bill or DMV papers.',
      },
      BLOCK_SENDER,
    ],
    reportSteps: [forwardMessage, ftc],
  },
  bank_alert: {
    name: 'Fake bank alert',
    whatToDo: 'Call the number on your card instead.',
    nextSteps: [
      {text: "Don't reply, or use any link or number in the message."},
      {
        text: "Check your account in your bank's app, or call the number on your card.",
      },
      {
        text: 'Never read out a code or move money to a "safe account". Your bank will not ask you to.',
      },
      BLOCK_SENDER,
    ],
    reportSteps: [forwardMessage, ftc],
  },
  account_suspension: {
    name: 'Fake account warning',
    whatToDo: "Don't sign in through this message.",
    nextSteps: [
      {text: "Don't tap the link or open attachments."},
      {
        text: "Open the company's app, or type its address yourself. A real problem will show there.",
      },
      BLOCK_SENDER,
    ],
    reportSteps: [forwardMessage, ftc],
  },
  tax_benefits: {
    name: 'Fake government notice',
    whatToDo: "Don't pay or share your details.",
    nextSteps: [
      {text: "Don't give your Social Security, Medicare or bank numbers."},
      {text: "Don't pay. No agency demands gift cards or crypto."},
      {
        text: "To check, use the number on a past letter, or type the agency's .gov address yourself.",
      },
      BLOCK_SENDER,
    ],
    reportSteps: [irs, socialSecurity, ftc],
  },
  prize_survey: {
    name: 'Fake prize or survey',
    whatToDo: "Don't pay to claim a prize.",
    nextSteps: [
      {text: "Don't tap the link or fill in the survey."},
      {
        text: "Don't give your card for shipping or taxes. A real prize is free.",
      },
      BLOCK_SENDER,
    ],
    reportSteps: [forwardMessage, ftc],
  },
  job_task: {
    name: 'Fake job offer',
    whatToDo: "Don't reply or pay to get work.",
    nextSteps: [
      {text: "Don't reply or move to another chat app."},
      {
        text: 'Never pay to start a job or unlock your pay. Never deposit a check and send part back.',
      },
      {
        text: "If the company is real, look for the job on the company's own site.",
      },
      BLOCK_SENDER,
    ],
    reportSteps: [forwardMessage, ftc],
  },
  wrong_number_romance: {
    name: 'Wrong number or romance scam',
    whatToDo: "Don't reply, even to be polite.",
    nextSteps: [
      {text: 'Stop replying. A friendly chat is how this scam starts.'},
      {
        text: "Don't send money or photos, or invest with someone you haven't met.",
      },
      {text: 'Already been chatting? Show the messages to someone you trust.'},
      BLOCK_SENDER,
    ],
    reportSteps: [ftc, helpline],
  },
  family_emergency: {
    name: 'Fake family emergency',
    whatToDo: 'Call them on the number you know.',
    nextSteps: [
      {text: "Don't send money yet, however urgent it sounds."},
      {
        text: 'Call your relative on the number you already have. Voices and photos can be faked.',
      },
      {
        text: 'No answer? Call someone else in the family, even if you were told to keep it secret.',
      },
    ],
    reportSteps: [ftc, helpline],
  },
  investment: {
    name: 'Investment scam',
    whatToDo: "Don't send money or crypto.",
    nextSteps: [
      {text: "Don't send money, join the group or install their app."},
      {
        text: "Already invested? Don't pay a fee or tax to take money out. The profits shown may be fake.",
      },
      {text: 'Save the messages, then block the sender.'},
    ],
    reportSteps: [fbi, ftc],
  },
  invoice_callback: {
    name: 'Fake bill or renewal',
    whatToDo: "Don't call the number or pay.",
    nextSteps: [
      {text: "Don't call the number in the message or open attachments."},
      {
        text: 'Look at your real card or bank account. Most likely there is no such charge.',
      },
      {text: 'Never let someone into your computer to give you a refund.'},
      BLOCK_SENDER,
    ],
    reportSteps: [forwardMessage, ftc],
  },
  tech_support: {
    name: 'Fake tech support',
    whatToDo: "Don't call or install anything.",
    nextSteps: [
      {text: "Don't call the number or let anyone control your device."},
      {text: "Close the warning. If it won't close, restart the device."},
      {text: 'Still worried? Update the device and run its own security scan.'},
    ],
    reportSteps: [ftc, fbi],
  },
  sextortion: {
    name: 'Blackmail scam',
    whatToDo: "Don't pay or reply.",
    nextSteps: [
      {
        text: "Don't pay or reply. These threats are often a bluff, and paying tends to bring more.",
      },
      {
        text: 'If it shows a password you use, change it. It likely came from an old leak.',
      },
      {
        text: 'Save the message and tell someone you trust. This is not your fault.',
      },
    ],
    reportSteps: [fbi, childSafety],
  },
  advance_fee: {
    name: 'Upfront fee scam',
    whatToDo: "Don't pay to receive money.",
    nextSteps: [
      {text: "Don't pay a fee to get an inheritance, loan, grant or refund."},
      {text: "Don't send your bank details or a copy of your ID."},
      BLOCK_SENDER,
    ],
    reportSteps: [forwardMessage, ftc],
  },
  other: {
    name: 'Suspicious message',
    whatToDo: "Don't reply, tap links or pay.",
    nextSteps: [
      {text: "Don't reply, tap links or open attachments."},
      {
        text: 'If it names a company or person you know, contact them the way you usually do.',
      },
      BLOCK_SENDER,
    ],
    reportSteps: [forwardMessage, ftc],
  },
  none: {
    name: 'No known scam pattern',
    whatToDo: "We can't confirm who sent it.",
    nextSteps: [
      {
        text: "To act on it, open the company's app or type its address yourself.",
      },
      {
        text: 'If it leads to a request for money, a password or a code, stop and check first.',
      },
    ],
    reportSteps: [],
  },
};

export const SCAM_CATEGORIES = Object.keys(SCAM_GUIDES) as ScamCategory[];

/** A newer server may return a `category` that this version lacks; it gets the `other` guide. */
export function getScamGuide(category: string): ScamGuide {
  return SCAM_GUIDES[
    SCAM_CATEGORIES.find(known => known === category) ?? 'other'
  ];
}
