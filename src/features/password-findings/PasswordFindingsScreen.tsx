import Laptop from 'lucide-react-native/icons/laptop';
import type {ReactElement} from 'react';
import {getFindingTaskRef} from '../../domain/findings/findingFix';
import {getPairingState} from '../../domain/findings/pairing';
import {Button} from '../../shared/components/Button';
import {IconButton} from '../../shared/components/IconButton';
import {ScreenFrame} from '../../shared/components/Screen';
import {useAppData} from '../../shared/hooks/useAppData';
import {useAppNavigation} from '../../shared/hooks/useAppNavigation';
import {useOpenFix} from '../../shared/hooks/useOpenFix';
import {selectAccountGroups} from '../../store/findingSelectors';
import {CompanionIntro} from './CompanionIntro';
import {FindingList} from './findings/FindingList';
import {useSyncPolling} from './useSyncPolling';

const TITLE = 'Password findings';

export function PasswordFindingsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const openFix = useOpenFix();
  const isPaired = useAppData(data => getPairingState(data) === 'paired');
  const worstFindingId = useAppData(
    data => selectAccountGroups(data).open[0]?.finding.id,
  );
  useSyncPolling();

  if (!isPaired && worstFindingId === undefined) {
    return <CompanionIntro title={TITLE} />;
  }
  return (
    <ScreenFrame
      title={TITLE}
      headerAction={
        <IconButton
          icon={Laptop}
          label="Computer sync"
          onPress={() => navigation.navigate('Pairing')}
        />
      }
      footer={
        worstFindingId !== undefined && (
          <Button
            label="Fix the most urgent"
            onPress={() => openFix(getFindingTaskRef(worstFindingId))}
          />
        )
      }>
      <FindingList />
    </ScreenFrame>
  );
}
