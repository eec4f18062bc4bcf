export type ExportGuide = {name: string; steps: string[]};

export const EXPORT_GUIDES: [ExportGuide, ...ExportGuide[]] = [
  {
    name: 'Chrome',
    steps: [
      'Open the menu, then Passwords and autofill, then Google Password Manager.',
      'Choose Settings. Next to Export passwords, choose Download file.',
    ],
  },
  {
    name: 'Safari and Apple Passwords',
    steps: [
      'Open the Passwords app. On an older Mac, open Safari.',
      'Choose File, then Export All Passwords to File. In Safari, choose File, Export, Passwords.',
    ],
  },
  {
    name: 'Edge',
    steps: [
      'Open Settings, then Passwords and autofill, then Microsoft Password Manager.',
      'Open the three-dot menu above the list and choose Export passwords.',
    ],
  },
  {
    name: 'Firefox',
    steps: [
      'Open the menu and choose Passwords.',
      'Open the three-dot menu at the top right and choose Export Passwords.',
    ],
  },
  {
    name: 'Brave',
    steps: [
      'Open the menu, then Passwords and autofill, then Password Manager.',
      'Choose Settings. Next to Export passwords, choose Download file.',
    ],
  },
  {
    name: '1Password',
    steps: [
      'In the desktop app, choose File, then Export, and pick your account.',
      'Choose 1PUX or CSV, then Export Data.',
    ],
  },
  {
    name: 'Bitwarden',
    steps: [
      'In the web vault, choose Tools, then Export vault.',
      'Choose .json or .csv. An encrypted export can’t be read.',
    ],
  },
  {
    name: 'LastPass',
    steps: [
      'Open your vault, then Advanced Options, then Export.',
      'Confirm the email that LastPass sends you, then choose Export again.',
    ],
  },
  {
    name: 'Dashlane',
    steps: [
      'In the web app, open Settings, then Export data.',
      'Choose Export to CSV. You don’t need to unzip the download.',
    ],
  },
  {
    name: 'KeePass',
    steps: [
      'Open your database and choose File, then Export.',
      'Choose KeePass XML (2.x). The .kdbx file itself can’t be read.',
    ],
  },
  {
    name: 'KeePassXC',
    steps: [
      'Open your database and choose Database, then Export.',
      'Choose XML File or CSV File. The .kdbx file itself can’t be read.',
    ],
  },
  {
    name: 'Proton Pass',
    steps: [
      'Open Settings, then Export.',
      'Choose CSV, or any other format that isn’t PGP-encrypted.',
    ],
  },
  {
    name: 'NordPass',
    steps: [
      'Open Settings and find Import and Export.',
      'Choose Export items.',
    ],
  },
  {
    name: 'Keeper',
    steps: [
      'In the web vault, open your account menu, then Settings, then Export.',
      'Choose JSON or CSV.',
    ],
  },
  {
    name: 'RoboForm',
    steps: [
      'Open Settings, then Account & Data, then Export.',
      'Choose the CSV format.',
    ],
  },
];
