import {fireEvent, screen} from '@testing-library/react-native';
import {
  launchApp,
  type LaunchedApp,
} from '../../../__tests__/support/launchApp';
import {
  createTestPhone,
  type TestPhone,
} from '../../../__tests__/support/testPhone';
import type {ScamAnalysis} from '../../../domain/scam/scamRecords';

export const PARCEL_SCAM =
  'USPS: Your parcel is on hold. Pay a $1.99 fee within 12 hours or it will be returned: https://usps-redeliver.example/pay';
export const FLAGGED_HEADLINE = /^This (is a scam|looks suspicious)$/;

const PARCEL_ANALYSIS: ScamAnalysis = {
  verdict: 'scam',
  isConclusive: true,
  category: 'parcel',
  reasons: ["The link isn't USPS. The real address is usps.com."],
  signals: [
    {
      code: 'link_lookalike',
      kind: 'risk',
      title: "The link isn't USPS",
      detail: 'The real address is usps.com.',
      matchedSubstrings: ['https://usps-redeliver.example/pay'],
    },
  ],
};

/** `POST /scam` answers with the analysis of `PARCEL_SCAM`, changed by `overrides`. */
export function setScamReply(
  phone: TestPhone,
  overrides: Partial<ScamAnalysis> = {},
) {
  phone.backend.setRoute('POST /scam', () => ({
    body: {...PARCEL_ANALYSIS, ...overrides},
  }));
}

export function createScamPhone(overrides?: Partial<ScamAnalysis>) {
  const phone = createTestPhone();
  setScamReply(phone, overrides);
  return phone;
}

export async function openScamCheck(phone: TestPhone) {
  const app = await launchApp(phone);
  await app.openTab('Checks');
  await app.press(/^Scam check/);
  return app;
}

export async function submitMessage(
  app: LaunchedApp,
  text: string,
  label = 'Message',
) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await app.press('Check this message');
}

export function getSentTexts(phone: TestPhone): string[] {
  return phone.backend.getRequests('POST /scam').map(({body}) => body.text);
}
