import type {Article} from '../article.js';

export const DATA_BROKER_ARTICLES: readonly Article[] = [
  {
    id: 'broker-opt-out',
    title: 'Removing your details from people-search sites',
    questions: [
      'how do I remove my personal information from the internet',
      'my address and phone number are listed on whitepages and spokeo',
      'how do I opt out of data brokers',
      'a website shows my home address, age and relatives, how do I take it down',
      'how do I erase my digital footprint',
    ],
    keywords:
      'databroker optout remove delete erase scrub info internet listed listing address voter',
    opening:
      "People-search sites are data brokers. Most let you opt out for free, though you can't erase everything and original public records stay public.",
    steps: [
      'Search for your name with your city, or open Data brokers under Checks for a guided list.',
      "Copy the address of your listing, then use the site's opt-out page. Never pay for removal.",
      'Confirm the removal request by email. Use a spare address if you have one.',
      'Use Google\'s "Results about you" tool to hide search results with your contact details.',
      'California residents can reach all registered brokers at once, at privacy.ca.gov/drop.',
      'Check again in 45 days, since listings can return.',
    ],
  },
  {
    id: 'broker-explained',
    title: 'How data brokers get your information',
    questions: [
      'what is a data broker',
      'how did these sites get my address and family members',
      'is it legal for companies to sell my personal data',
      'how do I stop my information being collected and sold',
    ],
    keywords:
      'databroker legal sell selling collect source public records rights ccpa',
    opening:
      'Data brokers combine public records, such as property, voter and court files, with data from stores, apps and social media. Selling it is mostly legal in the US, but some states give you the right to have it deleted.',
    steps: [
      'Opt out of the biggest people-search sites first. Data brokers, under Checks, guides you.',
      "Look up your state's privacy law. In California, use privacy.ca.gov/drop.",
      'Choose "Do not sell or share" on sites you use, and limit location access for apps.',
      'Give out your real phone number and birthday less often.',
    ],
  },
  {
    id: 'broker-removal-problems',
    title: 'An opt-out failed, or a listing came back',
    questions: [
      'I opted out but my information is back on the site',
      'the site ignores my removal request',
      'the opt out form wants my id, email or a payment, is that safe',
      'how long does an opt out take',
      'mylife will not delete my profile and the information is wrong',
    ],
    keywords:
      'databroker optout reappear back again ignored refuse still id wrong',
    opening:
      'Removal often takes a few days and sometimes several weeks. Listings can reappear when a broker gets new records, so an opt-out may need repeating.',
    steps: [
      'Make sure you clicked the confirmation email, and look for duplicate listings.',
      'Give only what the listing already shows, with a spare email address. Never pay or give your Social Security number. If ID is demanded, cover the number and photo.',
      "Send a written removal request to the address in the site's privacy policy, and keep a copy.",
      'If it is ignored, complain to your state attorney general and the FTC. Some sites may refuse where there is no state privacy law.',
      'Recheck every few months, and opt out again.',
    ],
  },
  {
    id: 'broker-paid-services',
    title: 'Are paid removal services worth it?',
    questions: [
      'is deleteme or incogni worth it',
      'should I pay a service to remove my data or do it myself',
      'is there a way to opt out of all the sites at once',
    ],
    keywords:
      'deleteme incogni optery easyoptouts kanary paid removal service worth automatic',
    opening:
      'They save time, but they send the same opt-out requests that you can send for free, and none removes everything. In a small 2024 Consumer Reports study, opting out by hand worked better than the paid services on average.',
    steps: [
      'Opt out of the biggest people-search sites yourself first.',
      'In California, one free request at privacy.ca.gov/drop reaches all registered data brokers.',
      'If you pay, check which sites are covered and how the plan renews.',
      'Search for yourself every few months, because listings come back.',
    ],
  },
  {
    id: 'broker-search-results',
    title: 'Removing yourself from Google results',
    questions: [
      'how do I get my name and address out of google search results',
      'the page was deleted but it still shows up when I google myself',
      'how do I get an old photo or article about me taken down',
    ],
    keywords:
      'google search results name remove cached outdated bing shows article',
    opening:
      'Google can hide results that show your address, phone or email. The page itself stays online, and government and news pages are usually not removed.',
    steps: [
      'Open "Results about you" at myactivity.google.com/results-about-you, and send a removal request.',
      "Ask the site's owner to remove the page. For a people-search site, use its opt-out form.",
      "If the page is already gone, use Google's tool for outdated content.",
      'Delete old accounts, and make social profiles private.',
    ],
  },
  {
    id: 'broker-harassment',
    title: 'Doxxing, stalking and harassment',
    questions: [
      'someone posted my home address online and is harassing me',
      'I have been doxxed, what do I do',
      'how do I keep an abusive ex from finding my new address',
      'a stranger online found out where I live',
    ],
    keywords: 'dox harass stalker abusive hide address posted live safety',
    opening: 'Your safety comes first. If you are in danger, call 911.',
    steps: [
      "Save screenshots with dates. Don't reply.",
      'Report the posts to the platform, and threats to the police.',
      'Opt out of people-search sites, and use Google\'s "Results about you" tool.',
      'Make your social accounts private, stop sharing your location, and turn on two-factor sign-in.',
      'Ask whether your state has an address confidentiality program.',
      'If it is a partner or ex, call the National Domestic Violence Hotline at 800-799-7233.',
    ],
  },
  {
    id: 'broker-junk-mail',
    title: 'Junk mail and preapproved offers',
    questions: [
      'how do I stop preapproved credit card offers in the mail',
      'I get so much junk mail, who is selling my address',
      'is optoutprescreen legit',
    ],
    keywords:
      'junk mail preapproved prescreened offers optoutprescreen catalogs marketing',
    opening:
      'Credit bureaus and data brokers sell mailing lists. A credit freeze does not stop these offers, but an opt-out does.',
    steps: [
      "Opt out of credit and insurance offers for five years at optoutprescreen.com or 888-567-8688. It is the bureaus' official service.",
      'Ask companies and charities that write to you to stop, and not to share your address.',
      'Shred offers before you throw them away.',
    ],
  },
];
