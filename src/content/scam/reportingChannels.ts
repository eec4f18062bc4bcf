import type {GuideStep} from '../guideStep';
import {OFFICIAL_CONTACTS} from '../officialContacts';

export const REPORTING_CHANNELS = {
  ftc: {
    text: 'Report it to the Federal Trade Commission (FTC).',
    ...OFFICIAL_CONTACTS.ftc,
  },
  fbi: {
    text: "Report it to the FBI's internet crime center.",
    ...OFFICIAL_CONTACTS.fbi,
  },
  forwardMessage: {
    text: 'If it was a text, forward it to 7726. If it was an email, forward it to reportphishing@apwg.org.',
  },
  postalInspectors: {
    text: 'If it claimed to be from USPS, tell the postal inspectors. Their email is spam@uspis.gov.',
    link: {label: 'Open USPIS.gov', url: 'https://www.uspis.gov/report'},
  },
  irs: {
    text: 'If it claimed to be from the IRS, forward it to phishing@irs.gov.',
  },
  socialSecurity: {
    text: 'If it claimed to be from Social Security, tell their fraud office.',
    link: {
      label: 'Open the Social Security report page',
      url: 'https://oig.ssa.gov/report',
    },
  },
  childSafety: {
    text: 'If it involves someone under 18, tell the CyberTipline too.',
    link: {label: 'Open the CyberTipline', url: 'https://report.cybertip.org'},
  },
  helpline: {
    text: "Want to talk it over? Call AARP's fraud helpline.",
    phone: '877-908-3360',
  },
} satisfies Record<string, GuideStep>;
