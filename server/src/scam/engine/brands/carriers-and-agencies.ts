import {defineBrands} from './brand.js';

export const CARRIERS = defineBrands('parcel', [
  [
    'USPS',
    'usps.com usps.gov uspis.gov',
    {
      aliases: ['us postal', 'postal service', 'us post'],
      phoneNumbers: ['8002758777'],
    },
  ],
  [
    'UPS',
    'ups.com upsemail.com theupsstore.com',
    {
      aliases: ['united parcel service'],
      phoneNumbers: ['8007425877'],
      isCommonWord: true,
    },
  ],
  ['FedEx', 'fedex.com', {aliases: ['fed ex'], phoneNumbers: ['8004633339']}],
  ['DHL', 'dhl.com dhl.de dhlecommerce.com'],
  ['OnTrac', 'ontrac.com lasership.com'],
  [
    'Canada Post',
    'canadapost-postescanada.ca canadapost.ca canadapost.postescanada.ca',
  ],
  ['Purolator', 'purolator.com'],
  ['Royal Mail', 'royalmail.com ryml.me'],
  ['Evri', 'evri.com evri.link myhermes.co.uk'],
  ['DPD', 'dpd.com dpd.co.uk'],
  ['Australia Post', 'auspost.com.au mypo.st', {aliases: ['auspost']}],
]);

export const TOLL_AGENCIES = defineBrands('toll', [
  [
    'E-ZPass',
    'e-zpassiag.com e-zpassny.com ezpassnj.com ezpassva.com ezpassnh.com ezpassoh.com ezpassde.com ezpassmd.com ezpassritba.com driveezmd.com ezdrivema.com paturnpike.com',
    {aliases: ['ezpass', 'ez pass', 'ez-pass', 'e-z pass', 'ezdrivema']},
  ],
  ['SunPass', 'sunpass.com floridasturnpike.com'],
  ['FasTrak', 'bayareafastrak.org thetollroads.com metroexpresslanes.net'],
  ['TxTag', 'txtag.org hctra.org'],
  ['NTTA', 'ntta.org'],
  ['Peach Pass', 'peachpass.com'],
  [
    'Illinois Tollway',
    'illinoistollway.com getipass.com',
    {aliases: ['i-pass']},
  ],
  ['NC Quick Pass', 'ncquickpass.com'],
]);

export const AGENCIES = defineBrands('tax_benefits', [
  [
    'the IRS',
    'irs.gov id.me',
    {aliases: ['internal revenue service'], phoneNumbers: ['8008291040']},
  ],
  [
    'Social Security',
    'ssa.gov',
    {aliases: ['ssa'], phoneNumbers: ['8007721213']},
  ],
  ['Medicare', 'medicare.gov', {phoneNumbers: ['8006334227']}],
  ['Federal Student Aid', 'studentaid.gov'],
  ['Login.gov', 'login.gov'],
  ['FEMA', 'fema.gov'],
  ['HMRC', 'gov.uk', {aliases: ['dvla']}],
  ['myGov', 'my.gov.au', {aliases: ['centrelink']}],
]);
