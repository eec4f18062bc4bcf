import Check from 'lucide-react-native/icons/check';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {METHOD_GUIDES} from '../../content/sign-in/methodGuides';
import type {GuidedMethod} from '../../content/sign-in/types';
import {AppText} from '../../shared/components/AppText';
import {Card} from '../../shared/components/Card';
import {Entrance} from '../../shared/components/Entrance';
import {IconTile} from '../../shared/components/IconTile';
import {formatRecentDate} from '../../shared/formatting/dates';
import {useAnnouncement} from '../../shared/hooks/useAnnouncement';
import {useToday} from '../../shared/hooks/useAppData';

type Props = {method: GuidedMethod; recordedAt: string};

export function RecordedMethodCard({method, recordedAt}: Props): ReactElement {
  const today = useToday();
  const title = `${METHOD_GUIDES[method].name} is on`;
  useAnnouncement(title);
  return (
    <Entrance>
      <Card tone="success" className="flex-row items-center gap-3 p-4">
        <IconTile icon={Check} tone="success" fill="solid" />
        <View className="flex-1">
          <AppText variant="section" color="success">
            {title}
          </AppText>
          <AppText variant="secondary">
            As you told us · {formatRecentDate(recordedAt, today)}
          </AppText>
        </View>
      </Card>
    </Entrance>
  );
}
