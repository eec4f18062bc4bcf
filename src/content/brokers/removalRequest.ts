export type RemovalRequester = {
  fullName: string;
  city: string;
  region: string;
  phone?: string;
};

export type EmailDraft = {to: string; subject: string; body: string};

/** Returns plain text. A caller that builds a mailto: URL must percent-encode each field. */
export function createRemovalRequest(
  broker: {name: string; privacyEmail: string},
  {fullName, city, region, phone}: RemovalRequester,
): EmailDraft {
  const lines = [
    `To the privacy team at ${broker.name},`,
    '',
    'Please remove my personal information from your sites, and stop selling or sharing it. I make this request under your privacy policy and any privacy law that applies to me.',
    '',
    `Name: ${fullName}`,
    `City and state: ${city}, ${region}`,
    ...(phone ? [`Phone: ${phone}`] : []),
    '',
    'Use these details only to find and remove my records. Please write back when it is done, or tell me why you cannot do it.',
    '',
    'Thank you,',
    fullName,
  ];
  return {
    to: broker.privacyEmail,
    subject: 'Request to remove my personal information',
    body: lines.join('\n'),
  };
}
