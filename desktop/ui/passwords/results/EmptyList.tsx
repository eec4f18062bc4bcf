import {FileKey, ListFilter, Lock, Search} from 'lucide-react';
import type {ReactElement} from 'react';
import {Button} from '../../components/Button';
import {Illustration} from '../../components/Illustration';

type EmptyListProps = {
  isSearching: boolean;
  /** False after a restart, when only the accounts with findings are known. */
  hasReport: boolean;
  onShowAll?: () => void;
};

export function EmptyList({
  isSearching,
  hasReport,
  onShowAll,
}: EmptyListProps): ReactElement {
  return (
    <div className="flex flex-1 flex-col items-center justify-center gap-3 p-6 text-center">
      <Illustration
        icon={isSearching ? Search : ListFilter}
        badges={[Lock, FileKey, Search]}
      />
      <div role="status">
        <p className="font-semibold">
          {isSearching
            ? 'No account matches your search'
            : 'No accounts in this list'}
        </p>
        {!hasReport && (
          <p className="text-balance text-secondary text-muted">
            Porchlight saves only the accounts that had a problem. Scan again to
            see the rest.
          </p>
        )}
      </div>
      {onShowAll && (
        <Button variant="soft" onClick={onShowAll}>
          Show all accounts
        </Button>
      )}
    </div>
  );
}
