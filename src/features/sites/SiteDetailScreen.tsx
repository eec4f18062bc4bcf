import Trash from 'lucide-react-native/icons/trash';
import {useState, type ReactElement} from 'react';
import type {SiteSummary} from '../../domain/sites/siteSummaries';
import {getSiteTaskRef} from '../../domain/sites/siteTaskRules';
import {AREAS} from '../../shared/areas';
import {AskAdvisorRow} from '../../shared/components/AskAdvisorRow';
import {BreachCredit} from '../../shared/components/BreachCredit';
import {Button} from '../../shared/components/Button';
import {Card} from '../../shared/components/Card';
import {Section} from '../../shared/components/Headings';
import {IconButton} from '../../shared/components/IconButton';
import {IconTile} from '../../shared/components/IconTile';
import {ListRow} from '../../shared/components/ListRow';
import {MissingRecordScreen} from '../../shared/components/MissingRecordScreen';
import {Screen} from '../../shared/components/Screen';
import {SIGN_IN_METHOD_DISPLAYS} from '../../shared/components/SignInMethodSheet';
import {useAppData} from '../../shared/hooks/useAppData';
import {useAppNavigation} from '../../shared/hooks/useAppNavigation';
import {useOpenFix} from '../../shared/hooks/useOpenFix';
import {useRefreshControl} from '../../shared/hooks/useRefreshControl';
import type {ScreenProps} from '../../shared/routes';
import {selectSiteSummaries} from '../../store/siteSelectors';
import {AddAddressButton} from './AddAddressButton';
import {DeleteSiteSheet} from './DeleteSiteSheet';
import {SiteBreachCard} from './SiteBreachCard';
import {SiteHeading} from './SiteHeading';

function BreachSections({
  summary: {site, entries},
}: {
  summary: SiteSummary;
}): ReactElement[] {
  const firstOpenEntry = entries.find(entry => !entry.isFixed);
  return [
    {title: 'Alerts', items: entries.filter(entry => entry.alertedAt)},
    {
      title: 'Earlier breaches',
      items: entries.filter(entry => !entry.alertedAt),
    },
  ]
    .filter(({items}) => items.length > 0)
    .map(({title, items}) => (
      <Section key={title} title={title}>
        {items.map(entry => (
          <SiteBreachCard
            key={entry.breach.id}
            siteId={site.id}
            entry={entry}
            isInitiallyExpanded={entry === firstOpenEntry}
          />
        ))}
      </Section>
    ));
}

function SignInSection({
  summary: {site},
}: {
  summary: SiteSummary;
}): ReactElement {
  const navigation = useAppNavigation();
  const isProtected = site.signInMethod !== 'none';
  return (
    <Section title="Sign-in">
      <Card>
        <ListRow
          leading={
            <IconTile
              icon={AREAS.mfa.icon}
              tone={isProtected ? 'success' : 'warning'}
            />
          }
          title={
            isProtected
              ? SIGN_IN_METHOD_DISPLAYS[site.signInMethod].name
              : 'No stronger sign-in yet'
          }
          subtitle={isProtected ? 'See or change it' : 'See how to turn it on'}
          onPress={() => navigation.navigate('SignInGuide', {siteId: site.id})}
        />
      </Card>
    </Section>
  );
}

function SiteDetail({summary}: {summary: SiteSummary}): ReactElement {
  const navigation = useAppNavigation();
  const openFix = useOpenFix();
  const refreshControl = useRefreshControl();
  const [isConfirming, setIsConfirming] = useState(false);
  const {site, entries} = summary;
  const newBreach = entries.find(entry => entry.isNew)?.breach;
  return (
    <Screen
      title="Site"
      refreshControl={refreshControl}
      headerAction={
        <IconButton
          icon={Trash}
          label="Delete this site"
          onPress={() => setIsConfirming(true)}
        />
      }
      footer={
        newBreach && (
          <Button
            label="See what to do"
            onPress={() => openFix(getSiteTaskRef(site.id, newBreach.id))}
          />
        )
      }>
      <SiteHeading summary={summary} />
      {site.domain === '' && <AddAddressButton site={site} />}
      <BreachSections summary={summary} />
      <SignInSection summary={summary} />
      <Section title="Questions">
        <AskAdvisorRow tab="Sites" />
      </Section>
      {site.domain !== '' && <BreachCredit />}
      {isConfirming && (
        <DeleteSiteSheet
          site={site}
          onClose={() => setIsConfirming(false)}
          onDeleted={() => navigation.goBack()}
        />
      )}
    </Screen>
  );
}

export function SiteDetailScreen({
  route,
}: ScreenProps<'SiteDetail'>): ReactElement {
  const summary = useAppData((data, now) =>
    selectSiteSummaries(data, now).find(
      ({site}) => site.id === route.params.siteId,
    ),
  );
  return summary ? (
    <SiteDetail summary={summary} />
  ) : (
    <MissingRecordScreen title="Site" />
  );
}
