import {FlashList} from '@shopify/flash-list';
import Mail from 'lucide-react-native/icons/mail';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {AccountSummary} from '../../domain/sign-in/signInAccounts';
import {AskAdvisorRow} from '../../shared/components/AskAdvisorRow';
import {PageTitle, Section} from '../../shared/components/Headings';
import {ListGap} from '../../shared/components/ListGap';
import {Notice} from '../../shared/components/Notice';
import {ProgressBar} from '../../shared/components/ProgressBar';
import {LIST_CONTENT_STYLE} from '../../shared/components/Screen';
import {formatNumber} from '../../shared/formatting/counts';
import {AccountRow} from './AccountRow';

/** A string is a section title. */
type ListItem = string | AccountSummary;

function createSection(title: string, accounts: AccountSummary[]): ListItem[] {
  return accounts.length === 0 ? [] : [title, ...accounts];
}

function renderItem({item}: {item: ListItem}): ReactElement {
  return typeof item === 'string' ? (
    <Section title={item} />
  ) : (
    <AccountRow account={item} />
  );
}

export function AccountList({
  accounts,
}: {
  accounts: AccountSummary[];
}): ReactElement {
  const emailAccounts = accounts.filter(account => account.isEmailProvider);
  const otherAccounts = accounts.filter(account => !account.isEmailProvider);
  const protectedCount = accounts.filter(account => account.isProtected).length;
  const progress = `On for ${formatNumber(protectedCount)} of ${formatNumber(accounts.length)}`;

  const header = (
    <View className="gap-3 pb-2.5">
      <PageTitle
        title={progress}
        subtitle={
          protectedCount === accounts.length
            ? 'Every account on your list has stronger sign-in.'
            : "With stronger sign-in, a stolen password isn't enough to get in."
        }
      />
      <ProgressBar
        label={progress}
        tone="success"
        value={protectedCount}
        maximum={accounts.length}
      />
      {emailAccounts.length === 0 && (
        <Notice
          icon={Mail}
          title="Start with your email"
          text="It can reset your other passwords. Add it if it isn't here yet."
        />
      )}
    </View>
  );

  return (
    <FlashList
      data={[
        ...createSection('Email comes first', emailAccounts),
        ...createSection(
          emailAccounts.length > 0 ? 'Other accounts' : 'Your accounts',
          otherAccounts,
        ),
      ]}
      keyExtractor={item => (typeof item === 'string' ? item : item.site.id)}
      getItemType={item => typeof item}
      renderItem={renderItem}
      ItemSeparatorComponent={ListGap}
      ListHeaderComponent={header}
      ListFooterComponent={
        <View className="pt-5">
          <AskAdvisorRow tab="Sign-in" />
        </View>
      }
      maintainVisibleContentPosition={{disabled: true}}
      contentContainerStyle={LIST_CONTENT_STYLE}
    />
  );
}
