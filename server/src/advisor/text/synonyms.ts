/**
 * Maps a term to the normalized words and phrases that mean it. Articles and questions are both
 * rewritten, so one phrasing in an article matches all of them.
 */
export const SYNONYMS: Readonly<Record<string, string>> = {
  '2fa':
    'two factor authentication, two factor, 2 factor authentication, 2 factor, two step verification, 2 step verification, two step, 2 step, multi factor, multifactor, mfa, 2sv, tfa, second factor',
  authenticator:
    'authy, totp, aegis, 2fas, auth app, authentication app, code generator',
  backupcode:
    'backup code, backup codes, recovery code, recovery codes, back up codes',
  backup: 'back up, backed up, backing up',
  code: 'otp, one time password, one time passcode',
  passkey: 'pass key, pass keys, webauthn',
  securitykey:
    'security key, security keys, yubikey, yubikeys, hardware key, hardware keys, fido, u2f',
  password: 'pw, pwd, pass word, pass words, passwd',
  passwordmanager:
    'password manager, password managers, lastpass, last pass, bitwarden, 1password, dashlane, keepass, keepassxc, nordpass',
  login:
    'log in, logs in, logged in, logging in, logged into, log into, logging into, logon, log on, sign in, signs in, signed in, signing in, signed into, sign into, signin, sign ins, credentials',
  logout: 'log out, logged out, sign out, signed out',
  breach: 'leak, leaks, leaked, pwned, pwnd, pwn, haveibeenpwned, hibp',
  hack: 'hacker, hackers, hijacked, broke into, broken into, got into, gotten into, took over, taken over, takeover, accessed',
  malware: 'virus, viruses, trojan, adware, rootkit',
  spy: 'spyware, stalkerware, snooping, spied, spying, spies, bugged',
  scam: 'scammer, scammers, con artist, conned, fraudster, fraudsters, swindled, ripped off, tricked',
  phishing: 'smishing, vishing, fishing email, fishing link',
  suspicious: 'sketchy, shady, fishy, dodgy, sus, weird, strange, odd',
  legit: 'legitimate, genuine',
  threat: 'threaten, threatens, threatened, threatening',
  blackmail: 'extort, extorted, extorting, extortion',
  stolen: 'stole, steal, steals, stealing, theft, nicked, swiped',
  thief: 'thieves',
  lost: 'lose, loses, losing, misplaced',
  gave: 'give, gives, given, giving, provided',
  sent: 'send, sends, sending',
  paid: 'pay, pays, paying',
  bought: 'buy, buys, buying',
  forgot: 'forget, forgotten, cant remember, dont remember',
  remove:
    'removal, take down, taken down, take it down, take off, taken off, take it off, get rid of, scrub',
  unauthorized:
    'unauthorised, didnt make, did not make, didnt authorize, never made, wasnt me, was not me',
  unrequested:
    'didnt request, did not request, never requested, didnt ask for, did not ask for, never asked for',
  unfamiliar:
    'dont recognize, do not recognize, never heard of, dont recognise',
  freeze: 'froze, frozen, freezing, freezes',
  unfreeze:
    'thaw, thawed, thawing, lift, lifted, lifting, unfroze, unfrozen, unfreezing',
  fraudalert: 'fraud alert, fraud alerts',
  identitytheft:
    'identity theft, id theft, identity fraud, identity was stolen, identity stolen, stole my identity, steal my identity, stolen identity, stolen my identity',
  myname:
    'in my name, under my name, in his name, under his name, in her name, under her name, in their name, in your name, in our names',
  ssn: 'social security number, social security numbers, social security card, ss number, ss card, my social security, my social, her social, his social, sons social, daughters social, kids social, childs social',
  inquiry: 'hard pull, hard pulls, credit pull',
  license: 'licence, drivers license, driver license',
  cheque:
    'a check, the check, fake check, cashiers check, this check, e check, checks cashed, money order',
  giftcard: 'gift card, gift cards',
  cashapp: 'cash app, cashapped, cash apped',
  crypto: 'cryptocurrency, btc, ethereum, usdt',
  databroker:
    'data broker, data brokers, broker, brokers, people search, people finder, peoplefinder, peoplefinders, background check site, background check sites, whitepages, white pages, spokeo, mylife, beenverified, been verified, intelius, radaris, truepeoplesearch, fastpeoplesearch, truthfinder, familytreenow',
  optout: 'opt out, opt outs, opted out, opting out',
  dox: 'doxx, doxed, doxxed, doxing, doxxing',
  simswap:
    'sim swap, sim swaps, sim swapped, sim swapping, simswapped, simswapping, sim jacking, simjacking, sim jacked, sim hijack, sim hijacking, port out',
  findmy:
    'find my iphone, find my phone, find my device, from find my, on find my, find my app, lost mode',
  carrier: 'phone company, phone provider, cell provider, mobile provider',
  tmobile: 't mobile',
  att: 'at t',
  phone: 'cellphone, cell phone, smartphone, cell',
  computer: 'pc, macbook, mac, imac, chromebook',
  text: 'sms, txt, imessage, text message, text messages',
  email: 'e mail, e mails',
  site: 'website, websites, web site, webpage',
  internet: 'the net, the web',
  info: 'information, details, data',
  photo: 'picture, pictures, pic, pics',
  popup: 'pop up, pop ups, popped up',
  wifi: 'wi fi',
  birthday: 'date of birth, birth date, birthdate, dob',
  facebook: 'fb',
  zelle: 'zelled',
  venmo: 'venmoed, venmod',
  message: 'dm, dms, dmed, dming, msg',
  socialmedia:
    'social media, my social media, her social media, his social media, my socials',
  instagram: 'insta, ig',
  account: 'acct, acc',
  money: 'dollars, bucks, funds',
  someone: 'somebody, some guy, a guy, this guy, some person',
  parent:
    'mom, moms, mum, mother, mothers, dad, dads, father, fathers, grandma, grandmas, grandmother, grandpa, grandfather, grandparents, stepdad, stepmom, stepfather, stepmother, granny, nana',
  relative: 'brother, sister, sibling, aunt, uncle, cousin, family member',
  partner:
    'husband, husbands, wife, wifes, spouse, boyfriend, boyfriends, girlfriend, girlfriends, bf, gf, fiance, fiancee',
  child:
    'children, kid, kids, son, sons, daughter, daughters, toddler, newborn, teen, teenager, teenagers',
  thisapp: 'this app, your app, porchlight',
  securityscore: 'security score',
  familyplan: 'family plan',
};

/** Words that keep their own meaning and also imply a broader term. */
export const BROADER_TERMS: Readonly<Record<string, string>> = {
  phone: 'iphone, iphones, android, samsung, pixel, galaxy',
  computer: 'laptop, windows',
  password: 'passwordmanager, passphrase',
  '2fa': 'authenticator, backupcode',
  email: 'gmail, hotmail, outlook, yahoo, aol',
  bank: 'chase, wells fargo, citibank, bofa, capital one, credit union, checking account, savings account',
  carrier: 'verizon, tmobile, att, sprint',
  bureau: 'equifax, experian, transunion, innovis',
  crypto: 'bitcoin, coinbase, binance',
  hack: 'compromised',
  utility:
    'power bill, electric bill, gas bill, water bill, cable bill, comcast',
};
