import type {DataClassTable} from '../types';

export const LOCATION_CLASSES: DataClassTable = {
  'Physical addresses': {
    label: 'Street addresses',
    severity: 'medium',
    action: 'Watch for fake bills and letters in your mail.',
    stepIds: ['removeAddressListings'],
  },
  'Latitude and longitude pairs': {
    label: 'Exact locations',
    severity: 'high',
    action: 'Limit which apps can see where you are.',
    stepIds: ['limitLocationSharing', 'removeAddressListings'],
  },
  'Geographic locations': {
    label: 'General locations',
    severity: 'low',
    action: "Don't trust a message just for naming your town.",
    stepIds: ['ignoreFakeMessages'],
  },
  'Delivery instructions': {
    label: 'Delivery instructions',
    severity: 'medium',
    action: 'Change any gate or door code you shared.',
    stepIds: ['changeEntryCodes'],
  },
  'Travel plans': {
    label: 'Travel plans',
    severity: 'medium',
    action: 'Confirm upcoming trips with the company yourself.',
    stepIds: ['confirmBookings'],
  },
  'Booking details': {
    label: 'Booking details',
    severity: 'medium',
    action: "Don't pay a message that says your booking is at risk.",
    stepIds: ['confirmBookings'],
  },
  'Flights taken': {
    label: 'Past flights',
    severity: 'low',
    action: 'Expect fake airline refunds.',
    stepIds: ['ignoreFakeMessages'],
  },
  'Travel habits': {
    label: 'Travel habits',
    severity: 'low',
    action: 'Wait until you are home to post about a trip.',
    stepIds: ['reviewPublicProfiles'],
  },
};
