import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {POPULAR_SITE_DOMAINS} from '../../domain/sites/popularSites';
import {createSearchKey} from '../../domain/sites/siteDirectory';
import {resolveSiteInput, searchSites} from '../../domain/sites/siteSearch';
import {getSiteKey, type SiteIdentity} from '../../domain/sites/watchedSites';
import {ListCard} from '../../shared/components/Card';
import {Section} from '../../shared/components/Headings';
import {Icon} from '../../shared/components/Icon';
import {LetterAvatar} from '../../shared/components/LetterAvatar';
import {ListRow} from '../../shared/components/ListRow';
import {Pill} from '../../shared/components/Pill';
import {useAppData} from '../../shared/hooks/useAppData';
import {selectSiteDirectory, selectSitesByKey} from '../../store/siteSelectors';

type Props = {text: string; onSelect: (site: SiteIdentity) => void};

function getSubtitle({domain, label}: SiteIdentity): string {
  if (domain === '') {
    return 'Save the name only. Not watched without a web address.';
  }
  return domain === label ? 'Watch this web address' : domain;
}

function SuggestionRow({
  site,
  onPress,
}: {
  site: SiteIdentity;
  onPress: () => void;
}): ReactElement {
  const isAdded = useAppData(data =>
    selectSitesByKey(data).has(getSiteKey(site)),
  );
  const rowProps = {
    leading: (
      <LetterAvatar
        name={site.label}
        tone={site.domain === '' ? 'muted' : 'accent'}
      />
    ),
    title: site.label,
    subtitle: getSubtitle(site),
  };
  return isAdded ? (
    <ListRow {...rowProps} badge={<Pill icon={Check} label="Added" />} />
  ) : (
    <ListRow
      {...rowProps}
      aria-label={`Add ${site.label}, ${rowProps.subtitle}`}
      trailing={<Icon icon={Plus} color="accent" />}
      onPress={onPress}
    />
  );
}

/** Lists the matches for `text`, or popular sites while it is empty. */
export function SiteSuggestions({text, onSelect}: Props): ReactElement {
  const directory = useAppData(selectSiteDirectory);
  const isSearching = createSearchKey(text) !== '';
  const sites = isSearching
    ? searchSites(directory, text)
    : POPULAR_SITE_DOMAINS.map(domain => resolveSiteInput(directory, domain));
  return (
    <Section title={isSearching ? 'Matches' : 'Popular sites'}>
      <ListCard>
        {sites.map(site => (
          <SuggestionRow
            key={getSiteKey(site)}
            site={site}
            onPress={() => onSelect(site)}
          />
        ))}
      </ListCard>
    </Section>
  );
}
