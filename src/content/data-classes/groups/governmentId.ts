import type {DataClassTable} from '../types';

export const GOVERNMENT_ID_CLASSES: DataClassTable = {
  'Social security numbers': {
    label: 'Social Security numbers',
    severity: 'critical',
    action: 'Freeze your credit and get an IRS PIN.',
    stepIds: ['freezeCredit', 'getIrsPin', 'reviewCreditReports'],
  },
  'Government issued IDs': {
    label: 'Government ID details',
    severity: 'critical',
    action: 'Freeze your credit so no one can borrow as you.',
    stepIds: ['freezeCredit', 'contactIdIssuer', 'reportIdentityMisuse'],
  },
  "Driver's licenses": {
    label: "Driver's licenses",
    severity: 'critical',
    action: "Tell your state's DMV and freeze your credit.",
    stepIds: ['contactIdIssuer', 'freezeCredit'],
  },
  'Passport numbers': {
    label: 'Passport numbers',
    severity: 'high',
    action: 'Ask the passport office whether to replace it.',
    stepIds: ['contactIdIssuer', 'reportIdentityMisuse'],
  },
  'Partial government issued IDs': {
    label: 'Partial ID numbers',
    severity: 'medium',
    action: "Don't give the rest of the number to a caller.",
    stepIds: ['ignoreFakeCalls', 'reviewCreditReports'],
  },
};
