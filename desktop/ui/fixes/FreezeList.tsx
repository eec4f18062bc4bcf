import {useMutation} from '@tanstack/react-query';
import clsx from 'clsx';
import {format} from 'date-fns/format';
import {Check, Clock, LockOpen, Snowflake} from 'lucide-react';
import type {ReactElement} from 'react';
import {BUREAUS, getEffectiveFreezeState} from '../../../core/records';
import type {Bureau, CreditFreeze, FreezeState} from '../../../core/records';
import {IconTile} from '../components/IconTile';
import {InlineError, SAVE_ERROR_TEXT} from '../components/InlineError';
import {formatDay} from '../formatting';
import {setFreeze} from '../launcher/requests';

const BUREAU_NAMES: Record<Bureau, string> = {
  equifax: 'Equifax',
  experian: 'Experian',
  transunion: 'TransUnion',
  innovis: 'Innovis',
};

const STATE_ICONS = {frozen: Snowflake, lifted: Clock, notFrozen: LockOpen};

type BureauStatus = {bureau: Bureau; state: FreezeState; freeze?: CreditFreeze};

function describeFreeze({state, freeze}: BureauStatus): string {
  if (state === 'frozen') {
    return freeze?.frozenAt
      ? `Frozen since ${formatDay(freeze.frozenAt)}`
      : 'Frozen';
  }
  if (state === 'lifted') {
    return freeze?.liftUntil
      ? `Lifted until ${formatDay(freeze.liftUntil)}`
      : 'Lifted';
  }
  return 'Not frozen';
}

function FreezeRow(status: BureauStatus): ReactElement {
  const {bureau, state} = status;
  const edit = useMutation({mutationFn: setFreeze});
  const Icon = STATE_ICONS[state];
  return (
    <li className="space-y-2 py-5">
      <label className="flex cursor-pointer items-center gap-3">
        <IconTile tone={state === 'frozen' ? 'success' : 'warning'}>
          <Icon />
        </IconTile>
        <span className="flex-1">
          <span className="block font-semibold">{BUREAU_NAMES[bureau]}</span>
          <span
            id={`${bureau}-state`}
            className="block text-secondary text-muted">
            {describeFreeze(status)}
          </span>
        </span>
        <span className="relative grid place-items-center">
          <input
            type="checkbox"
            aria-label={`${BUREAU_NAMES[bureau]} is frozen`}
            aria-describedby={`${bureau}-state`}
            checked={state === 'frozen'}
            onChange={event =>
              edit.mutate({bureau, isFrozen: event.target.checked})
            }
            className="peer size-7 cursor-pointer appearance-none rounded-[9px] border-2 border-outline checked:border-success checked:bg-success"
          />
          <Check
            size={18}
            strokeWidth={3}
            className="pointer-events-none absolute hidden text-surface peer-checked:block"
          />
        </span>
      </label>
      {edit.isError && <InlineError>{SAVE_ERROR_TEXT}</InlineError>}
    </li>
  );
}

export function FreezeList({freezes}: {freezes: CreditFreeze[]}): ReactElement {
  const today = format(new Date(), 'yyyy-MM-dd');
  const statuses = BUREAUS.map((bureau): BureauStatus => {
    const freeze = freezes.find(candidate => candidate.bureau === bureau);
    return {bureau, freeze, state: getEffectiveFreezeState(freeze, today)};
  });
  const frozenCount = statuses.filter(({state}) => state === 'frozen').length;
  return (
    <section className="card flex flex-col p-6">
      <p className="text-secondary font-semibold text-muted">Credit freeze</p>
      <h2 className="text-heading font-bold">
        {frozenCount} of {BUREAUS.length} frozen
      </h2>
      <div aria-hidden className="mb-2 mt-3 flex gap-1.5">
        {BUREAUS.map((bureau, index) => (
          <div
            key={bureau}
            className={clsx(
              'h-2 flex-1 rounded-full',
              index < frozenCount ? 'bg-success' : 'bg-muted-soft',
            )}
          />
        ))}
      </div>
      <ul className="divide-y">
        {statuses.map(status => (
          <FreezeRow key={status.bureau} {...status} />
        ))}
      </ul>
      <p className="mt-auto rounded-icon bg-background p-3 text-secondary text-muted">
        Ticking a box only records what you did at the bureau. The steps to
        freeze are on your phone.
      </p>
    </section>
  );
}
