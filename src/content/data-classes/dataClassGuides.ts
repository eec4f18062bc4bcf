import {COMMUNICATION_CLASSES} from './groups/communications';
import {CONTACT_CLASSES} from './groups/contact';
import {CREDENTIAL_CLASSES} from './groups/credentials';
import {FINANCIAL_CLASSES} from './groups/financial';
import {GOVERNMENT_ID_CLASSES} from './groups/governmentId';
import {HEALTH_CLASSES} from './groups/health';
import {LOCATION_CLASSES} from './groups/location';
import {PROFILE_CLASSES} from './groups/profile';
import {SENSITIVE_CLASSES} from './groups/sensitive';
import {
  DATA_CLASS_GROUPS,
  type DataClassGroup,
  type DataClassGuide,
  type DataClassTable,
} from './types';

const TABLES: Record<DataClassGroup, DataClassTable> = {
  governmentId: GOVERNMENT_ID_CLASSES,
  financial: FINANCIAL_CLASSES,
  credentials: CREDENTIAL_CLASSES,
  health: HEALTH_CLASSES,
  location: LOCATION_CLASSES,
  sensitive: SENSITIVE_CLASSES,
  communications: COMMUNICATION_CLASSES,
  contact: CONTACT_CLASSES,
  profile: PROFILE_CLASSES,
};

/** Every data class that has a guide, in the provider's spelling. */
export const DATA_CLASSES: readonly string[] = Object.values(TABLES).flatMap(
  table => Object.keys(table),
);

const GUIDE_BY_LOWER_CASE_NAME = new Map<string, DataClassGuide>(
  DATA_CLASS_GROUPS.flatMap(group =>
    Object.entries(TABLES[group]).map(
      ([dataClass, guide]) =>
        [dataClass.toLowerCase(), {...guide, group}] as const,
    ),
  ),
);

/** Why a leak matters, by the group of its most serious data class. */
export const GROUP_RISKS: Record<DataClassGroup, string> = {
  governmentId: 'Thieves can use ID details to open accounts in your name.',
  financial:
    'Thieves can use money details for fraud, or to sound like your bank.',
  credentials:
    'Anyone who has leaked sign-in details can try them on other sites.',
  health: 'Health details can be used for false bills or to pressure people.',
  location: 'Knowing where you live or go helps a scammer sound real.',
  sensitive: 'Scammers use personal details to win trust or to apply pressure.',
  communications: 'Scammers can quote what people said to sound real.',
  contact: 'That can mean more scam emails, texts and calls.',
  profile: 'The risk is low, but details like these help a scam sound real.',
};

/** Ignores case. The provider adds data classes without notice, so an unknown one gets a fallback. */
export function getDataClassGuide(dataClass: string): DataClassGuide {
  const name = dataClass.trim();
  return (
    GUIDE_BY_LOWER_CASE_NAME.get(name.toLowerCase()) ?? {
      label: name === '' ? 'Personal details' : name,
      severity: 'medium',
      group: 'sensitive',
      action: 'Be careful with messages that mention this.',
      stepIds: ['ignoreFakeMessages'],
    }
  );
}
