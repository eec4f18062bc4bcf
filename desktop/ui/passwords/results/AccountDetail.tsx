import {useRef} from 'react';
import type {ReactElement} from 'react';
import {NumberedSteps} from '../../components/NumberedSteps';
import {AccountActions} from './AccountActions';
import {AccountReasons} from './AccountReasons';
import {isOpen} from './accountRows';
import type {AccountRow} from './accountRows';

type AccountDetailProps = {
  row: AccountRow;
  rows: AccountRow[];
  isSample: boolean;
  onSelect: (id: string) => void;
};

function getFixSteps({changePasswordUrl}: AccountRow): string[] {
  return [
    changePasswordUrl
      ? 'Open the site and set a new password.'
      : 'Set a new password where you sign in.',
    'Save it in your password manager.',
  ];
}

function getGroupRows(row: AccountRow, rows: AccountRow[]): AccountRow[] {
  return row.reuseGroupId
    ? rows.filter(
        other => other.reuseGroupId === row.reuseGroupId && other !== row,
      )
    : [];
}

export function AccountDetail({
  row,
  rows,
  isSample,
  onSelect,
}: AccountDetailProps): ReactElement {
  const section = useRef<HTMLElement>(null);

  /** The clicked button disappears with its account, so the focus moves to the pane. */
  function selectAccount(id: string): void {
    if (id !== row.id) {
      section.current?.focus();
    }
    onSelect(id);
  }

  return (
    <section
      ref={section}
      tabIndex={-1}
      aria-label={`Details of ${row.name}`}
      className="card flex shrink-0 flex-col lg:w-[40%]">
      <div
        key={row.id}
        tabIndex={0}
        className="grow space-y-4 overflow-y-auto rounded-t-card px-5 py-4 focus-visible:-outline-offset-2 lg:h-0">
        <div className="break-words">
          <h2 className="text-heading font-bold">{row.name}</h2>
          <p className="text-secondary text-muted">
            {row.username === null
              ? 'Usernames aren’t saved. Scan again to see them.'
              : row.username || 'No username'}
          </p>
        </div>
        <AccountReasons
          row={row}
          groupRows={getGroupRows(row, rows)}
          isSample={isSample}
          onSelect={selectAccount}
        />
        {isOpen(row) && (
          <div className="rounded-button bg-background p-3.5">
            <h3 className="mb-2 text-secondary font-bold">What to do</h3>
            <NumberedSteps steps={getFixSteps(row)} />
          </div>
        )}
      </div>
      {(isOpen(row) || row.status === 'fixed') && (
        <AccountActions
          key={`actions-${row.id}`}
          row={row}
          nextOpenRow={rows.find(isOpen)}
          onSelect={selectAccount}
        />
      )}
    </section>
  );
}
