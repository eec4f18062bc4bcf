import Check from 'lucide-react-native/icons/check';
import type {ReactElement} from 'react';
import {METHOD_GUIDES} from '../../content/sign-in/methodGuides';
import type {AccountSummary} from '../../domain/sign-in/signInAccounts';
import {Card} from '../../shared/components/Card';
import {LetterAvatar} from '../../shared/components/LetterAvatar';
import {ListRow} from '../../shared/components/ListRow';
import {Pill} from '../../shared/components/Pill';
import {useAppNavigation} from '../../shared/hooks/useAppNavigation';

function getSubtitle({site, strongerMethod}: AccountSummary): string {
  const strongerName =
    strongerMethod && METHOD_GUIDES[strongerMethod].name.toLowerCase();
  if (site.signInMethod === 'none') {
    return strongerName ? `Best: ${strongerName}` : 'See what it offers';
  }
  const {name} = METHOD_GUIDES[site.signInMethod];
  return strongerName ? `${name} · ${strongerName} is stronger` : name;
}

export function AccountRow({account}: {account: AccountSummary}): ReactElement {
  const navigation = useAppNavigation();
  const {site, isProtected} = account;
  return (
    <Card>
      <ListRow
        leading={
          <LetterAvatar
            name={site.label}
            tone={isProtected ? 'success' : 'warning'}
          />
        }
        title={site.label}
        subtitle={getSubtitle(account)}
        badge={
          isProtected ? (
            <Pill tone="success" icon={Check} label="On" />
          ) : (
            <Pill tone="warning" label="Not on" />
          )
        }
        onPress={() => navigation.navigate('SignInGuide', {siteId: site.id})}
      />
    </Card>
  );
}
