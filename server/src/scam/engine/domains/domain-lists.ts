import {splitWords} from '../split-words.js';

/** Anyone can create a link here, and it hides the destination. */
export const SHORTENERS = splitWords(`
  bit.ly bitly.com bitly.ws bit.do j.mp tinyurl.com tiny.cc tiny.one t.co t.ly goo.gl is.gd v.gd ow.ly
  buff.ly cutt.ly cutt.us rb.gy rebrand.ly shorturl.at short.gy s.id u.to x.co lnkd.in qrco.de qr.io
  q-r.to l.ead.me linktr.ee tr.ee soo.gd clck.ru han.gl ko.gl urlz.fr shrtco.de t2m.io bl.ink snip.ly
  surl.li tny.im lihi.cc reurl.cc me2.do did.li dub.sh shorter.me gg.gg 2no.co chilp.it ln.run
  v.ht shorturl.gg short.io urlr.me kutt.it goo.su
`);

/** Shared hosts that are made for files. */
export const FILE_STORAGE_DOMAINS = new Set(
  splitWords(`
  googleapis.com amazonaws.com windows.net r2.dev digitaloceanspaces.com linodeobjects.com backblazeb2.com
  wasabisys.com aliyuncs.com appdomain.cloud ipfs.io dweb.link cloudflare-ipfs.com dropboxusercontent.com
`),
);

/** Anyone can publish here, even when the parent domain belongs to a known brand. */
export const SHARED_HOSTS = [
  ...FILE_STORAGE_DOMAINS,
  ...splitWords(`
  sites.google.com docs.google.com drive.google.com script.google.com forms.gle googleusercontent.com
  appspot.com web.app firebaseapp.com page.link run.app cloudfunctions.net blogspot.com forms.office.com
  1drv.ms azurewebsites.net azurefd.net onmicrosoft.com amplifyapp.com pages.dev workers.dev
  trycloudflare.com github.io gitlab.io netlify.app vercel.app herokuapp.com onrender.com glitch.me
  repl.co replit.app replit.dev surge.sh weebly.com weeblysite.com wixsite.com webflow.io wordpress.com
  godaddysites.com square.site 000webhostapp.com yolasite.com mystrikingly.com notion.site carrd.co
  framer.app telegra.ph duckdns.org ddns.net hopto.org zapto.org sytes.net dynv6.net mooo.com ngrok.io
  ngrok.app ngrok-free.app myftpupload.com
`),
];

/** Official domains where most links lead to a member's post, file or payment page. */
export const USER_CONTENT_DOMAINS = new Set(
  splitWords(`
  youtube.com youtu.be facebook.com fb.me instagram.com ig.me x.com twitter.com tiktok.com snapchat.com
  linkedin.com discord.com github.com dropbox.com we.tl sharepoint.com paypal.me cash.app cash.me venmo.com
`),
);

export const CHAT_HOSTS = splitWords(`
  wa.me wa.link chat.whatsapp.com api.whatsapp.com t.me telegram.me line.me signal.me
`);

/** Services that send messages or track clicks for other businesses. They prove nothing either way. */
export const MESSAGING_SERVICES = splitWords(`
  sendgrid.net list-manage.com mailchi.mp mandrillapp.com mailgun.org awstrack.me amazonses.com
  exacttarget.com exct.net rs6.net constantcontact.com hubspotlinks.com klaviyo.com klclick.com
  klclick1.com klclick3.com kmail-lists.com klv3.io attn.tv pscr.pt pscrpt.io postscript.io sailthru.com
  cmail19.com cmail20.com createsend.com pstmrk.it sparkpostmail.com customeriomail.com mjt.lu
  app.link onelink.me smart.link sng.link adj.st narvar.com aftership.com route.com shop.app
  myshopify.com shopifyemail.com zendesk.com intercom-mail.com freshdesk.com qualtrics.com
  medallia.com surveymonkey.com pressganey.com podium.com birdeye.com getweave.com solutionreach.com
  phreesia.net lhmailer.com demandforce.com nexhealth.com vagaro.com mindbodyonline.com booksy.com
  acuityscheduling.com as.me calendly.com toasttab.com clover.com servicetitan.com housecallpro.com
  getjobber.com appfolio.com rentcafe.com parentsquare.com remind.com signupgenius.com vbs.cm
  slktxt.io eztxt.net tatango.com mgage.com actblue.com winred.com safelinks.protection.outlook.com
  doxy.me urldefense.com doubleclick.net w3.org pinterest.com threads.net
  trustpilot.com yelp.com maps.app.goo.gl photos.app.goo.gl substack.com beehiiv.com convertkit-mail.com
  mailerlite.com govdelivery.com eventbrite.com evite.com shipstation.com pirateship.com goshippo.com
  parcellab.com bazaarvoice.com yotpo.com invoicecloud.com invoicecloud.net paymentus.com
  bill.com instamed.com phreesia.me mychart.com athenahealth.com zocdoc.com schoolmessenger.com 5il.co
  instructure.com myworkday.com greenhouse.io lever.co icims.com rsys2.com en25.com bronto.com
  e2ma.net listrakbi.com emltrk.com mobilize.us
`);

/** Suffixes that only a vetted institution can register under. */
export const INSTITUTIONAL_SUFFIX =
  /^(?:gov|mil|edu|(?:gov|nhs|gc)\.(?:uk|au|ca|in|ph|sg|nz)|(?:k12\.)?[a-z]{2}\.us|bank|bank\.in)$/;

/** Cheap suffixes that established businesses rarely send links to. */
export const THROWAWAY_SUFFIXES = new Set(
  splitWords(`
  top xyz icu cfd sbs cyou vip win xin bond buzz click rest monster quest lol mom cam cc tk ml ga cf
  gq pw ws su ru cn com.cn work loan bid date racing review stream download party trade men gdn
  autos beauty hair skin makeup boats homes motorcycles yachts lat pics fun wang ink ren ltd asia
  cyou uno casa surf bar best fit cash help support my.id biz.id qpon christmas
`),
);

/** Suffixes with both ordinary use and much abuse. */
export const UNCOMMON_SUFFIXES = new Set(
  splitWords(`
  info biz online site website space store shop club live life world today link tech pro one cloud
  digital services email center network page run red mobi name fyi sale us
`),
);

/** Suffixes that are also English words, as in "see you there.love you". */
export const WORD_LIKE_SUFFIXES = new Set(
  splitWords(`
  am as at be by do id im in is it me my no so to us ok ah ha pm st ur we up not new now you how one
  call love home free next here like play day got hot man mom dad fun run win live life work best
  help today date men meet talk read save buy pay open final free phone book care family house
  money news plus rest show style team wow yes lol top cool fast moi may no pls si ma da de la
`),
);

/** Words that make a domain sound like an official service page. */
export const OFFICIAL_SOUNDING_WORDS =
  /secur|verif|login|logon|signin|account|updat|confirm|support|alert|auth|unlock|restor|recover|billing|refund|claim|reward|prize|winner|redeliver|deliver|parcel|package|track|toll|resched|suspend|validat|helpdesk|payment|wallet|fraud|cancel|review|notice|portal|service|online|help|gov|bonus|gift/g;
