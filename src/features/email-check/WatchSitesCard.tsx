import BellRing from 'lucide-react-native/icons/bell-ring';
import {useState, type ReactElement} from 'react';
import {v4 as createUuid} from 'uuid';
import {getWatchableBreaches} from '../../domain/email/watchableBreaches';
import type {Breach, SignInMethod, WatchedSite} from '../../domain/records';
import {setSignInMethod} from '../../domain/sign-in/signInMethod';
import {addWatchedSite, findWatchedSite} from '../../domain/sites/watchedSites';
import {Card} from '../../shared/components/Card';
import {IconTile} from '../../shared/components/IconTile';
import {ListRow} from '../../shared/components/ListRow';
import {SignInMethodSheet} from '../../shared/components/SignInMethodSheet';
import {useAppData} from '../../shared/hooks/useAppData';
import {useAppNavigation} from '../../shared/hooks/useAppNavigation';
import {useRuntime} from '../../shared/hooks/useRuntime';

export function WatchSitesCard({
  breaches,
}: {
  breaches: Breach[];
}): ReactElement | null {
  const {store} = useRuntime();
  const navigation = useAppNavigation();
  const watchableBreaches = getWatchableBreaches(breaches);
  const unwatchedBreaches = useAppData(data =>
    watchableBreaches.filter(breach => !findWatchedSite(data, breach.domain)),
  );
  // Sites that were just added and whose sign-in method is still to be asked.
  const [unansweredSites, setUnansweredSites] = useState<
    Pick<WatchedSite, 'id' | 'label'>[]
  >([]);
  const [askedSite] = unansweredSites;

  if (watchableBreaches.length === 0) {
    return null;
  }

  function watchSites(): void {
    const sites = unwatchedBreaches.map(({domain, title}) => ({
      id: createUuid(),
      domain,
      label: title,
      signInMethod: 'none' as const,
    }));
    store.update((draft, now) =>
      sites.forEach(site => addWatchedSite(draft, site, now)),
    );
    setUnansweredSites(sites);
  }

  function recordMethod(siteId: string, method: SignInMethod): void {
    store.update((draft, now) => setSignInMethod(draft, siteId, method, now));
    setUnansweredSites(unansweredSites.slice(1));
  }

  return (
    <Card>
      {unwatchedBreaches.length > 0 ? (
        <ListRow
          leading={<IconTile icon={BellRing} />}
          title="Watch these sites"
          subtitle="Get an alert if one is breached again"
          onPress={watchSites}
        />
      ) : (
        <ListRow
          leading={<IconTile icon={BellRing} tone="success" />}
          title="You're watching these sites"
          subtitle="See them under Sites you use"
          onPress={() => navigation.navigate('Sites')}
        />
      )}
      {askedSite && (
        <SignInMethodSheet
          isVisible
          title={`What protects your ${askedSite.label} sign-in?`}
          onSelect={method => recordMethod(askedSite.id, method)}
          onClose={() => setUnansweredSites([])}
        />
      )}
    </Card>
  );
}
