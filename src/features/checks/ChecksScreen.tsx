import type {ReactElement} from 'react';
import {ListCard} from '../../shared/components/Card';
import {Entrance} from '../../shared/components/Entrance';
import {PageTitle, Section} from '../../shared/components/Headings';
import {ScamRecoveryRow} from '../../shared/components/ScamRecoveryRow';
import {Screen} from '../../shared/components/Screen';
import {useRefreshControl} from '../../shared/hooks/useRefreshControl';
import {BrokersHubRow} from './BrokersHubRow';
import {EmailHubRow} from './EmailHubRow';
import {FindingsHubRow} from './FindingsHubRow';
import {ScamHubRow} from './ScamHubRow';
import {SitesHubRow} from './SitesHubRow';

export function ChecksScreen(): ReactElement {
  const refreshControl = useRefreshControl();
  return (
    <Screen isTab refreshControl={refreshControl}>
      <PageTitle
        title="Checks"
        subtitle="Find out what needs your attention."
      />
      <Entrance>
        <ListCard>
          <EmailHubRow />
          <ScamHubRow />
        </ListCard>
      </Entrance>
      <Entrance index={1}>
        <Section title="Keep watch">
          <ListCard>
            <SitesHubRow />
            <FindingsHubRow />
            <BrokersHubRow />
          </ListCard>
        </Section>
      </Entrance>
      <Entrance index={2}>
        <ScamRecoveryRow />
      </Entrance>
    </Screen>
  );
}
