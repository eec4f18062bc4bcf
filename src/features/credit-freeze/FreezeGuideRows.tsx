import type {LucideIcon} from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import Mail from 'lucide-react-native/icons/mail';
import ShieldPlus from 'lucide-react-native/icons/shield-plus';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {BUREAUS} from '../../../core/records';
import {
  BUREAU_GUIDES,
  FREEZE_FACTS,
  FREEZE_PREPARATION,
  RELATED_PROTECTIONS,
} from '../../content/bureaus';
import type {GuideStep} from '../../content/guideStep';
import {AppText} from '../../shared/components/AppText';
import {ListCard} from '../../shared/components/Card';
import {StepLinks} from '../../shared/components/ExternalLink';
import {Section} from '../../shared/components/Headings';
import {SheetRow} from '../../shared/components/SheetRow';

type Guide = {
  icon: LucideIcon;
  title: string;
  subtitle: string;
  entries: readonly (GuideStep & {title: string})[];
};

const GUIDES: Guide[] = [
  {
    icon: Info,
    title: 'How a freeze works',
    subtitle: "What it stops and what you'll need",
    entries: [
      ...FREEZE_FACTS,
      {title: "What you'll need", text: FREEZE_PREPARATION},
    ],
  },
  {
    icon: Mail,
    title: 'Phone and mail',
    subtitle: "If a bureau's page has moved or won't work",
    entries: BUREAUS.map(bureau => {
      const {name, mailingAddress, phone} = BUREAU_GUIDES[bureau];
      return {title: name, text: mailingAddress.join('\n'), phone};
    }),
  },
  {
    icon: ShieldPlus,
    title: 'More you can protect',
    subtitle: 'Taxes, bank accounts and utilities',
    entries: RELATED_PROTECTIONS,
  },
];

function GuideEntries({entries}: Pick<Guide, 'entries'>): ReactElement {
  return (
    <ListCard>
      {entries.map(entry => (
        <View key={entry.title} className="px-4 py-3">
          <AppText variant="strong">{entry.title}</AppText>
          <AppText selectable variant="secondary" color="muted">
            {entry.text}
          </AppText>
          <StepLinks step={entry} />
        </View>
      ))}
    </ListCard>
  );
}

export function FreezeGuideRows(): ReactElement {
  return (
    <Section title="Good to know">
      <ListCard>
        {GUIDES.map(({entries, ...rowProps}) => (
          <SheetRow key={rowProps.title} {...rowProps}>
            <GuideEntries entries={entries} />
          </SheetRow>
        ))}
      </ListCard>
    </Section>
  );
}
