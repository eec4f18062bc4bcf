import {useMutation} from '@tanstack/react-query';
import {ArrowRight, Check, ExternalLink, Undo2} from 'lucide-react';
import type {ReactElement} from 'react';
import {Button} from '../../components/Button';
import {InlineError, SAVE_ERROR_TEXT} from '../../components/InlineError';
import {openLink, setAccountFixed} from '../../launcher/requests';
import {isOpen} from './accountRows';
import type {AccountRow} from './accountRows';

type AccountActionsProps = {
  row: AccountRow;
  nextOpenRow: AccountRow | undefined;
  onSelect: (id: string) => void;
};

export function AccountActions({
  row,
  nextOpenRow,
  onSelect,
}: AccountActionsProps): ReactElement {
  const edit = useMutation({mutationFn: setAccountFixed});
  const link = useMutation({mutationFn: openLink});
  const {changePasswordUrl} = row;
  const isRowOpen = isOpen(row);

  function toggleFixed(): void {
    // Pins the selection, so that the account stays in view when it leaves the filtered list.
    onSelect(row.id);
    edit.mutate({accountId: row.id, fixed: isRowOpen});
  }

  return (
    <div className="space-y-2 border-t p-4">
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
        {!isRowOpen && nextOpenRow && (
          <Button
            icon={ArrowRight}
            className="grow"
            onClick={() => onSelect(nextOpenRow.id)}>
            Next account
          </Button>
        )}
        <Button
          variant="soft"
          icon={isRowOpen ? Check : Undo2}
          className="grow"
          isBusy={edit.isPending}
          onClick={toggleFixed}>
          {isRowOpen ? 'Mark fixed' : 'Reopen'}
        </Button>
      </div>
    </div>
  );
}
