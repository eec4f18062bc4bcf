import type {GuideStep} from './guideStep';

type Contact = Omit<GuideStep, 'text'>;

/** Links and phone numbers that several guides share. Spread one into a `GuideStep`. */
export const OFFICIAL_CONTACTS = {
  creditReports: {
    link: {
      label: 'Open AnnualCreditReport.com',
      url: 'https://www.annualcreditreport.com',
    },
    phone: '877-322-8228',
  },
  identityTheft: {
    link: {
      label: 'Open IdentityTheft.gov',
      url: 'https://www.identitytheft.gov',
    },
    phone: '877-438-4338',
  },
  irsPin: {
    link: {
      label: 'Open IRS.gov',
      url: 'https://www.irs.gov/identity-theft-fraud-scams/get-an-identity-protection-pin',
    },
  },
  chexSystems: {
    link: {
      label: 'Open ChexSystems',
      url: 'https://www.chexsystems.com/security-freeze/place-freeze',
    },
    phone: '800-887-7652',
  },
  nctue: {
    link: {label: 'Open NCTUE', url: 'https://nctue.com/consumer/'},
    phone: '866-349-5355',
  },
  ftc: {
    link: {
      label: 'Open ReportFraud.ftc.gov',
      url: 'https://reportfraud.ftc.gov',
    },
  },
  fbi: {link: {label: 'Open IC3.gov', url: 'https://www.ic3.gov'}},
  googleResults: {
    link: {
      label: 'Open Results about you',
      url: 'https://myactivity.google.com/results-about-you',
    },
  },
} satisfies Record<string, Contact>;
