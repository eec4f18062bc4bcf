import type {ReactElement, ReactNode} from 'react';
import type {PillProps} from '../../components/Pill';
import {TONE_TEXT} from '../../components/tones';
import {formatCount, formatNumber} from '../../formatting';
import {isOpen} from './accountRows';
import type {AccountRow} from './accountRows';
import {getStatusStyle, STATUS_STYLES} from './statusStyles';

const MAX_GROUP_ROW_COUNT = 8;

function Reason({
  style: {icon: Icon, tone},
  title,
  children,
}: {
  style: Required<PillProps>;
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <li className="flex gap-3">
      <Icon size={19} className={`mt-0.5 shrink-0 ${TONE_TEXT[tone]}`} />
      <div className="min-w-0">
        <p className="text-[15px] font-semibold">{title}</p>
        <div className="text-secondary text-muted">{children}</div>
      </div>
    </li>
  );
}

type AccountReasonsProps = {
  row: AccountRow;
  /** The other accounts of the row's reuse group. */
  groupRows: AccountRow[];
  isSample: boolean;
  onSelect: (id: string) => void;
};

export function AccountReasons({
  row,
  groupRows,
  isSample,
  onSelect,
}: AccountReasonsProps): ReactElement {
  const hiddenRowCount = groupRows.length - MAX_GROUP_ROW_COUNT;
  return (
    <ul className="space-y-3">
      {isOpen(row) && row.breachCount > 0 && (
        <Reason
          style={STATUS_STYLES.breached}
          title={`Seen ${formatCount(row.breachCount, 'time')} in breaches`}>
          Criminals try leaked passwords first.
        </Reason>
      )}
      {isOpen(row) && row.reuseCount > 0 && (
        <Reason
          style={STATUS_STYLES.reused}
          title={`Same password on ${formatCount(row.reuseCount, 'account')}`}>
          If one leaks, they all open. Give each its own.
          <div
            role="group"
            aria-label="Accounts with the same password"
            className="mt-2 flex flex-wrap items-center gap-1.5">
            {groupRows.slice(0, MAX_GROUP_ROW_COUNT).map(other => (
              <button
                key={other.id}
                type="button"
                onClick={() => onSelect(other.id)}
                className="max-w-full truncate rounded-full border px-2.5 py-1.5 text-label font-medium text-text hover:border-accent">
                {other.name}
                {other.status === 'fixed' && ' (fixed)'}
              </button>
            ))}
            {hiddenRowCount > 0 && `and ${formatNumber(hiddenRowCount)} more`}
          </div>
        </Reason>
      )}
      {!row.isChecked && (
        <Reason
          style={STATUS_STYLES.unchecked}
          title="Not checked for breaches">
          The breach database didn’t answer, so we don’t know if this password
          leaked.
        </Reason>
      )}
      {row.status === 'fixed' && (
        <Reason style={STATUS_STYLES.fixed} title="Marked fixed">
          If a later scan finds the same problem, it goes back on your list.
        </Reason>
      )}
      {row.status === 'clean' && (
        <Reason
          style={getStatusStyle('clean', isSample)}
          title={
            isSample
              ? 'Not checked against real breaches'
              : 'Not in any known breach'
          }>
          No other account in this scan uses this password.
        </Reason>
      )}
    </ul>
  );
}
