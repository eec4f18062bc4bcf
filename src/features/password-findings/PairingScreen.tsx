import type {ReactElement} from 'react';
import {getPairingState} from '../../domain/findings/pairing';
import {useAppData} from '../../shared/hooks/useAppData';
import {CompanionIntro} from './CompanionIntro';
import {PairedComputer} from './pairing/PairedComputer';
import {PairingInstructions} from './pairing/PairingInstructions';
import {useSyncPolling} from './useSyncPolling';

const VIEWS = {
  unpaired: CompanionIntro,
  waiting: PairingInstructions,
  paired: PairedComputer,
};

export function PairingScreen(): ReactElement {
  const StateScreen = VIEWS[useAppData(getPairingState)];
  useSyncPolling();
  return <StateScreen title="Computer sync" />;
}
