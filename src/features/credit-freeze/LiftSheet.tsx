import {useState, type ReactElement} from 'react';
import type {Bureau} from '../../../core/records';
import {BUREAU_GUIDES} from '../../content/bureaus';
import {liftFreeze} from '../../domain/freezes/freezeChanges';
import {
  getDefaultLiftDay,
  getLiftDayProblem,
  type LiftDayProblem,
} from '../../domain/freezes/liftDay';
import {AppText} from '../../shared/components/AppText';
import {Button} from '../../shared/components/Button';
import {Card} from '../../shared/components/Card';
import {Sheet} from '../../shared/components/Sheet';
import {NumberedSteps} from '../../shared/components/Steps';
import {useAnnouncement} from '../../shared/hooks/useAnnouncement';
import {useToday} from '../../shared/hooks/useAppData';
import {useRuntime} from '../../shared/hooks/useRuntime';
import {useTheme} from '../../shared/theme/useTheme';

const PROBLEM_MESSAGES: Record<LiftDayProblem, string> = {
  invalid: 'Choose the last day of the lift.',
  past: 'That day has passed. Choose today or a later day.',
};

type Props = {
  bureau: Bureau;
  /** The last day of the lift in force, when the user is changing it. */
  liftUntil: string | undefined;
  onClose: () => void;
};

export function LiftSheet({bureau, liftUntil, onClose}: Props): ReactElement {
  const {services, store} = useRuntime();
  const {colorScheme} = useTheme();
  const today = useToday();
  const [day, setDay] = useState(liftUntil ?? getDefaultLiftDay(today));
  const [problem, setProblem] = useState<LiftDayProblem>();
  const {name, liftSteps, liftTiming} = BUREAU_GUIDES[bureau];
  const error = problem && PROBLEM_MESSAGES[problem];
  useAnnouncement(error);

  function changeDay(newDay: string): void {
    setDay(newDay);
    setProblem(undefined);
  }

  function saveLift(): void {
    const newProblem = getLiftDayProblem(day, services.clock.getNow());
    setProblem(newProblem);
    if (!newProblem) {
      store.update((draft, now) => liftFreeze(draft, bureau, day, now));
      onClose();
    }
  }

  return (
    <Sheet isVisible title={`Lift your ${name} freeze`} onClose={onClose}>
      <AppText color="muted">
        Ask {name} first. Porchlight only records the date. {liftTiming}
      </AppText>
      <Card className="p-4">
        <NumberedSteps steps={liftSteps} />
      </Card>
      <services.DayPicker
        label="Last day of the lift"
        day={day}
        minimumDay={today}
        colorScheme={colorScheme}
        onChange={changeDay}
      />
      {error !== undefined && (
        <AppText variant="secondary" color="danger">
          {error}
        </AppText>
      )}
      <Button label="Save lift" onPress={saveLift} />
    </Sheet>
  );
}
