import Mail from 'lucide-react-native/icons/mail';
import Signpost from 'lucide-react-native/icons/signpost';
import {useState, type ReactElement} from 'react';
import type {BrokerGroup} from '../../content/brokers/types';
import type {BrokerProfile} from '../../domain/brokers/brokerProfile';
import {ListCard} from '../../shared/components/Card';
import {Section} from '../../shared/components/Headings';
import {IconTile} from '../../shared/components/IconTile';
import {ListRow} from '../../shared/components/ListRow';
import {useAppNavigation} from '../../shared/hooks/useAppNavigation';
import {GuideRow} from './GuideRow';
import {RemovalEmailSheet} from './RemovalEmailSheet';

export function OtherWaysSection({
  broker,
  profile,
}: {
  broker: BrokerGroup;
  profile: BrokerProfile | undefined;
}): ReactElement {
  const navigation = useAppNavigation();
  const [isDraftOpen, setIsDraftOpen] = useState(false);
  return (
    <Section title="Other ways to ask">
      <ListCard>
        <ListRow
          leading={<IconTile icon={Mail} />}
          title="Email a removal request"
          subtitle={
            profile ? 'We wrote it for you' : "We'll write it from your details"
          }
          onPress={() =>
            profile
              ? setIsDraftOpen(true)
              : navigation.navigate('BrokerProfile')
          }
        />
        <GuideRow
          icon={Signpost}
          subtitle="How to find it again"
          guide={{
            title: 'Removal page moved?',
            summary: 'These sites change their pages often.',
            steps: broker.fallbackSteps,
          }}
        />
      </ListCard>
      {profile && isDraftOpen && (
        <RemovalEmailSheet
          broker={broker}
          profile={profile}
          onClose={() => setIsDraftOpen(false)}
        />
      )}
    </Section>
  );
}
