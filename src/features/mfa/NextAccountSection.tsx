import type {ReactElement} from 'react';
import {Section} from '../../shared/components/Headings';
import {useAppData} from '../../shared/hooks/useAppData';
import {selectAccountSummaries} from '../../store/siteSelectors';
import {AccountRow} from './AccountRow';

export function NextAccountSection(): ReactElement | null {
  const account = useAppData(data =>
    selectAccountSummaries(data).find(({isProtected}) => !isProtected),
  );
  return account ? (
    <Section title="Do this next">
      <AccountRow account={account} />
    </Section>
  ) : null;
}
