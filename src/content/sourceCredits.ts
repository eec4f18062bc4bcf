type SourceCredit = {title: string; text: string; url: string};

/** The credits that the sources' licenses require. docs/credits.md has the full list. */
export const SOURCE_CREDITS: SourceCredit[] = [
  {
    title: 'Breach details',
    text: 'From Have I Been Pwned, under CC BY 4.0. We shorten each record.',
    url: 'https://haveibeenpwned.com',
  },
  {
    title: 'Two-step and passkey support',
    text: 'From the 2factorauth directories, under the MIT license and CC BY 4.0.',
    url: 'https://github.com/2factorauth',
  },
  {
    title: 'Change-password links',
    text: "From Apple's Password Manager Resources, under the MIT license.",
    url: 'https://github.com/apple/password-manager-resources',
  },
  {
    title: 'Website names',
    text: 'From the Public Suffix List, under the Mozilla Public License 2.0.',
    url: 'https://publicsuffix.org',
  },
  {
    title: 'Scam wording',
    text: 'Learned from public research collections, including those of Agarwal and others; Nahapetyan and others; Mishra and Soni; Almeida and Gómez Hidalgo; Chua; Nazario; and Radev, under CC BY 4.0 and the MIT license.',
    url: 'https://github.com/reportsmishing/Smishing-Dataset-IMC25',
  },
  {
    title: 'Icons',
    text: 'From Lucide, under the ISC license.',
    url: 'https://lucide.dev',
  },
];
