import type {Article} from '../article.js';

export const SCAM_EXTORTION_ARTICLES: readonly Article[] = [
  {
    id: 'scam-sextortion',
    title: 'Someone threatens to share intimate pictures',
    questions: [
      'I sent nudes and now they are blackmailing me',
      'someone is threatening to send my photos to my family and friends unless I pay',
      'a girl I met online recorded our video chat and wants money',
      'my teenager is being extorted over pictures',
      'my ex posted my private photos, how do I get them taken down',
      'I sent pics on snapchat and they have my follower list',
      'I paid once and now they demand more or they post the video',
      'will they really send it if I block them',
      'I was filmed naked on skype or omegle',
      'someone made fake nudes of me',
      'a match from tinder is threatening to expose me',
      'someone stole my private photos and wants more',
      'they made a group chat with my family and my picture',
      'they have a video of me and threaten to send it to everyone I know',
      'I am being blackmailed, should I pay',
      'I shared intimate pictures with a stranger online',
      'they will leak my nudes to my school unless I pay tonight',
      'someone has naked pictures of me',
      'I got sextorted and blocked them, what now',
      'a stranger screen recorded me and wants payment',
      'they are threatening to post my nudes',
      'my son sent a nude and is being threatened',
    ],
    keywords:
      'sextortion nudes naked intimate explicit photos video recorded blackmail threat followers nude sextorted',
    opening:
      "This is sextortion. It is a crime, and it is not your fault. Don't pay, because paying usually brings more demands. Many blackmailers move on once they are ignored.",
    steps: [
      'Save screenshots of the threats and the profile. Then stop replying and block them.',
      'Make your social accounts private, and report the account to the platform.',
      'Report it at ic3.gov or to the police. For anyone under 18, use report.cybertip.org.',
      'StopNCII.org for adults, and takeitdown.ncmec.org for minors, can help keep images off major sites.',
      "Don't hire anyone who promises to delete them for a fee.",
      'Tell someone you trust. If you feel hopeless, call or text 988 at any hour.',
    ],
  },
  {
    id: 'scam-violent-threats',
    title: 'A scammer is threatening you',
    questions: [
      'someone says they are from the cartel and will hurt my family',
      'the scammer knows my address and is threatening to come to my house',
      "a dating match's father says she is underage and wants money",
      'I texted an escort and now her boss is threatening me',
      'I got a hitman text with gory pictures',
      'they sent photos of guns and dead bodies',
      'a detective says the girl I texted is a minor and the parents want to settle',
      'the scammer named my relatives and says he will kill us',
      'I blocked a scammer and now he says the fbi is coming',
      'I am scared they will show up at my home',
      "he says I wasted his girls' time",
    ],
    keywords:
      'threat kill hurt cartel hitman escort pimp underage father scared gory violence',
    opening:
      'Threats that come with a demand for money are nearly always a bluff, sent from far away to many people. Your address and relatives probably came from a people-search site.',
    steps: [
      "Don't pay or reply. Paying brings more demands.",
      'Save screenshots, then block every number they use.',
      'Make your social accounts private, and opt out of people-search sites.',
      'Report it at ic3.gov. Tell the police if you know the person or feel unsafe, and call 911 in an emergency.',
    ],
  },
  {
    id: 'scam-bluff-blackmail-email',
    title: 'An email claims to have hacked you and demands payment',
    questions: [
      'I got an email saying they hacked my webcam and want bitcoin',
      'a threatening email knows my password',
      'email says they installed pegasus and recorded me watching porn',
      'blackmail email was sent from my own address and has a picture of my house',
      'a hacker emailed me my own password and wants money',
      'email says I have 48 hours to pay or they send a video to my contacts',
      'hello pervert email',
      'they claim to have put a trojan on my device and filmed me',
      'is the bitcoin ransom email real',
      'the extortion email has my name, phone and address in a pdf',
    ],
    keywords:
      'email blackmail bitcoin webcam porn adult pegasus ransom demand threat password hours',
    opening:
      "Don't pay. This is a mass-mailed bluff, known as a sextortion email, and there is almost certainly no video. The password, phone number or address came from an old data breach, and the sender address can be spoofed.",
    steps: [
      "Don't reply or open attachments.",
      'If you still use that password anywhere, change it now.',
      'Turn on two-factor sign-in for your email, and look over recent sign-ins.',
      'Mark it as spam and ignore any follow-ups.',
      'You can report it to the FBI at ic3.gov.',
    ],
  },
];
