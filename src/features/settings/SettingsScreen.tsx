import BookOpen from 'lucide-react-native/icons/book-open';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type {ReactElement} from 'react';
import type {ThemePreference} from '../../domain/records';
import {Card, ListCard} from '../../shared/components/Card';
import {PageTitle, Section} from '../../shared/components/Headings';
import {IconTile} from '../../shared/components/IconTile';
import {ListRow} from '../../shared/components/ListRow';
import {Screen} from '../../shared/components/Screen';
import {SegmentedControl} from '../../shared/components/SegmentedControl';
import {useAppData} from '../../shared/hooks/useAppData';
import {useAppNavigation} from '../../shared/hooks/useAppNavigation';
import {useRuntime} from '../../shared/hooks/useRuntime';
import {DeleteAllDataRow} from './DeleteAllDataRow';
import {NotificationsRow} from './NotificationsRow';
import {PlanSettingsRows} from './PlanSettingsRows';
import {SyncStatusRow} from './SyncStatusRow';

const THEME_OPTIONS: {value: ThemePreference; label: string}[] = [
  {value: 'system', label: 'System'},
  {value: 'light', label: 'Light'},
  {value: 'dark', label: 'Dark'},
];

export function SettingsScreen(): ReactElement {
  const {store} = useRuntime();
  const navigation = useAppNavigation();
  const theme = useAppData(data => data.preferences.theme);

  function setTheme(value: ThemePreference): void {
    store.update(({preferences}) => {
      preferences.theme = value;
    });
  }

  return (
    <Screen isTab>
      <PageTitle title="Settings" />
      <Card>
        <PlanSettingsRows />
      </Card>
      <ListCard>
        <NotificationsRow />
        <SyncStatusRow />
      </ListCard>
      <Section title="Appearance">
        <SegmentedControl
          label="Appearance"
          options={THEME_OPTIONS}
          value={theme}
          onChange={setTheme}
        />
      </Section>
      <Section title="Your data">
        <ListCard>
          <ListRow
            leading={<IconTile icon={ShieldCheck} />}
            title="Privacy"
            subtitle="What is sent, and what we keep"
            onPress={() => navigation.navigate('Privacy')}
          />
          <ListRow
            leading={<IconTile icon={BookOpen} />}
            title="About and notices"
            subtitle="Sources and licenses"
            onPress={() => navigation.navigate('Notices')}
          />
          <DeleteAllDataRow />
        </ListCard>
      </Section>
    </Screen>
  );
}
