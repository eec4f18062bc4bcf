import type {ReactElement} from 'react';
import {IconTile} from '../../components/IconTile';
import {Pill} from '../../components/Pill';
import type {AccountRow} from './accountRows';
import {getStatusStyle} from './statusStyles';

function describeAccount({username, reuseCount, status}: AccountRow): string {
  const reuseText =
    status !== 'fixed' && reuseCount > 0 && `Used on ${reuseCount} accounts`;
  const fallbackText = status === 'breached' ? 'Found in a breach' : '';
  return [username, reuseText].filter(Boolean).join(' · ') || fallbackText;
}

/** The initial stands in for the site's icon: fetching icons would disclose the account list. */
export function AccountHeading({
  row,
  isSample,
  isSelected,
}: {
  row: AccountRow;
  isSample: boolean;
  isSelected: boolean;
}): ReactElement {
  const style = getStatusStyle(row.status, isSample);
  return (
    <>
      <IconTile tone={style.tone} isOnTint={isSelected}>
        {[...row.name][0]?.toUpperCase()}
      </IconTile>
      <div className="min-w-0 flex-1">
        <p className="truncate font-semibold">{row.name}</p>
        <p className="truncate text-secondary text-muted">
          {describeAccount(row)}
        </p>
      </div>
      <Pill {...style} />
    </>
  );
}
