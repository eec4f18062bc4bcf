import ExternalLinkIcon from 'lucide-react-native/icons/external-link';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {BrokerGroup, BrokerSite} from '../../content/brokers/types';
import type {BrokerProfile} from '../../domain/brokers/brokerProfile';
import {createBrokerSearchUrl} from '../../domain/brokers/searchUrl';
import {AppText} from '../../shared/components/AppText';
import {BrowserFailureText} from '../../shared/components/BrowserFailureText';
import {ListCard} from '../../shared/components/Card';
import {Section} from '../../shared/components/Headings';
import {Icon} from '../../shared/components/Icon';
import {ListRow} from '../../shared/components/ListRow';
import {useAsyncAction} from '../../shared/hooks/useAsyncAction';
import {useRuntime} from '../../shared/hooks/useRuntime';
import {addBreakOpportunities} from './addBreakOpportunities';
import {ProfileCard} from './ProfileCard';
import type {BrokerProfileState} from './useBrokerProfile';

function SearchRow({
  site,
  profile,
}: {
  site: BrokerSite;
  profile: BrokerProfile | undefined;
}): ReactElement {
  const {services} = useRuntime();
  const url = createBrokerSearchUrl(site, profile);
  const open = useAsyncAction(() => services.linkOpener.openUrl(url));
  return (
    <View>
      <ListRow
        role="link"
        title={`Search ${addBreakOpportunities(site.name)}`}
        subtitle={
          profile && site.searchPattern
            ? 'Opens with your details filled in'
            : 'Type your name on their page'
        }
        trailing={<Icon icon={ExternalLinkIcon} color="accent" size={20} />}
        onPress={open.run}
      />
      {open.failure && (
        <View className="px-4 pb-3">
          <BrowserFailureText url={url} />
        </View>
      )}
    </View>
  );
}

export function SearchSection({
  broker,
  profileState,
}: {
  broker: BrokerGroup;
  profileState: BrokerProfileState;
}): ReactElement {
  return (
    <Section title="1. Look for your listing">
      {profileState.status !== 'ready' && <ProfileCard state={profileState} />}
      <ListCard>
        {broker.sites.map(site => (
          <SearchRow
            key={site.domain}
            site={site}
            profile={profileState.profile}
          />
        ))}
      </ListCard>
      <AppText variant="secondary" color="muted">
        The site sees the name and city you search for. Porchlight can't see the
        results. Never pay for a report.
      </AppText>
    </Section>
  );
}
