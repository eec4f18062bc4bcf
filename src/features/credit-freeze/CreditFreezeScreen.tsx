import KeyRound from 'lucide-react-native/icons/key-round';
import {useState, type ReactElement} from 'react';
import {BUREAUS} from '../../../core/records';
import {FREEZE_PIN_REMINDER} from '../../content/bureaus';
import {REVIEW_DATES} from '../../content/reviewDates';
import {getFreezeStates} from '../../domain/freezes/freezeStates';
import {toDay} from '../../domain/dates';
import {AppText} from '../../shared/components/AppText';
import {AskAdvisorRow} from '../../shared/components/AskAdvisorRow';
import {Entrance} from '../../shared/components/Entrance';
import {Notice} from '../../shared/components/Notice';
import {Screen} from '../../shared/components/Screen';
import {formatDate} from '../../shared/formatting/dates';
import {useAppData} from '../../shared/hooks/useAppData';
import type {ScreenProps} from '../../shared/routes';
import {BureauCard} from './BureauCard';
import {FreezeGuideRows} from './FreezeGuideRows';
import {FreezeProgress} from './FreezeProgress';

export function CreditFreezeScreen({
  route,
}: ScreenProps<'CreditFreeze'>): ReactElement {
  const states = useAppData((data, now) => getFreezeStates(data, toDay(now)));
  const [expandedBureau, setExpandedBureau] = useState(
    route.params?.bureau ??
      BUREAUS.find(bureau => states[bureau] === 'notFrozen'),
  );
  return (
    <Screen title="Credit freeze">
      <FreezeProgress states={states} />
      {BUREAUS.map((bureau, index) => (
        <Entrance key={bureau} index={index}>
          <BureauCard
            bureau={bureau}
            state={states[bureau]}
            isExpanded={bureau === expandedBureau}
            onToggle={() =>
              setExpandedBureau(bureau === expandedBureau ? undefined : bureau)
            }
          />
        </Entrance>
      ))}
      <Notice
        icon={KeyRound}
        title="Keep your PINs and sign-ins safe"
        text={FREEZE_PIN_REMINDER}
      />
      <FreezeGuideRows />
      <AskAdvisorRow tab="Freeze" />
      <AppText variant="secondary" color="muted" className="text-center">
        Steps reviewed {formatDate(REVIEW_DATES.bureaus)}
      </AppText>
    </Screen>
  );
}
