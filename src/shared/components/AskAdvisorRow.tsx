import MessageCircle from 'lucide-react-native/icons/message-circle';
import type {ReactElement} from 'react';
import type {AdvisorTab} from '../../domain/advisor/advisorRecords';
import {useAppNavigation} from '../hooks/useAppNavigation';
import {Card} from './Card';
import {IconTile} from './IconTile';
import {ListRow} from './ListRow';

/** Ends a section's screen. */
export function AskAdvisorRow({tab}: {tab: AdvisorTab}): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Card>
      <ListRow
        leading={<IconTile icon={MessageCircle} />}
        title="Ask advisor"
        subtitle="Get a plain answer, step by step"
        onPress={() => navigation.navigate('AdvisorChat', {tab})}
      />
    </Card>
  );
}
