import {useMutation} from '@tanstack/react-query';
import {Check, ExternalLink, Undo2} from 'lucide-react';
import type {ReactElement} from 'react';
import {Button} from '../../components/Button';
import {InlineError, SAVE_ERROR_TEXT} from '../../components/InlineError';
import {openLink, setAccountFixed} from '../../launcher/requests';
import {AccountReasons} from './AccountReasons';
import {isOpen} from './accountRows';
import type {AccountRow} from './accountRows';

type AccountDetailProps = {
  row: AccountRow;
  rows: AccountRow[];
  isSample: boolean;
  onSelect: (id: string) => void;
};

export function AccountDetail({
  row,
  rows,
  isSample,
  onSelect,
}: AccountDetailProps): ReactElement {
  const edit = useMutation({mutationFn: setAccountFixed});
  const link = useMutation({mutationFn: openLink});
  const {changePasswordUrl} = row;
  const isRowOpen = isOpen(row);
  const groupRows = rows.filter(
    other =>
      row.reuseGroupId &&
      other.reuseGroupId === row.reuseGroupId &&
      other !== row,
  );

  function toggleFixed(): void {
    // Pins the selection, so that the account stays here when it leaves the filtered list.
    onSelect(row.id);
    edit.mutate({accountId: row.id, fixed: isRowOpen});
  }

  return (
    <section
      aria-label="Selected account"
      className="card flex shrink-0 flex-col gap-4 p-5 lg:w-[40%]">
      <div className="break-words border-b pb-3">
        <h2 className="text-heading font-bold">{row.name}</h2>
        <p className="text-secondary text-muted">
          {row.username === null
            ? 'Usernames aren’t saved. Scan again to see them.'
            : row.username || 'No username'}
        </p>
      </div>
      <AccountReasons
        row={row}
        groupRows={groupRows}
        isSample={isSample}
        onSelect={onSelect}
      />
      <div className="mt-auto space-y-2">
        {isRowOpen && !changePasswordUrl && (
          <p className="text-secondary text-muted">
            Change it in the app or on the device where you use it.
          </p>
        )}
        {edit.isError && <InlineError>{SAVE_ERROR_TEXT}</InlineError>}
        {link.isError && (
          <InlineError>
            Your browser didn’t open. Go to {row.name} yourself.
          </InlineError>
        )}
        <div className="flex flex-wrap gap-2">
          {isRowOpen && changePasswordUrl && (
            <Button
              icon={ExternalLink}
              className="grow"
              onClick={() => link.mutate(changePasswordUrl)}>
              Change password
            </Button>
          )}
          {(isRowOpen || row.status === 'fixed') && (
            <Button
              variant="soft"
              icon={isRowOpen ? Check : Undo2}
              className="grow"
              isBusy={edit.isPending}
              onClick={toggleFixed}>
              {isRowOpen ? 'Mark fixed' : 'Reopen'}
            </Button>
          )}
        </div>
      </div>
    </section>
  );
}
