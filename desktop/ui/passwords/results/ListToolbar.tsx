import clsx from 'clsx';
import {Search} from 'lucide-react';
import type {ReactElement} from 'react';
import {formatNumber} from '../../formatting';
import type {AccountRow} from './accountRows';
import {countRows} from './filters';
import type {FilterName} from './filters';

const TABS: {name: FilterName; label: string}[] = [
  {name: 'toFix', label: 'To fix'},
  {name: 'fixed', label: 'Fixed'},
  {name: 'all', label: 'All'},
];

type ListToolbarProps = {
  rows: AccountRow[];
  filterName: FilterName;
  onFilterChange: (filterName: FilterName) => void;
  searchText: string;
  onSearchChange: (searchText: string) => void;
};

export function ListToolbar({
  rows,
  filterName,
  onFilterChange,
  searchText,
  onSearchChange,
}: ListToolbarProps): ReactElement {
  return (
    <div className="flex flex-wrap items-center gap-1 border-b p-3">
      {TABS.map(({name, label}) => (
        <button
          key={name}
          type="button"
          aria-pressed={name === filterName}
          onClick={() => onFilterChange(name)}
          className={clsx(
            'min-h-10 rounded-full px-3.5 text-secondary font-semibold',
            name === filterName
              ? 'bg-accent-soft text-accent'
              : 'text-muted hover:bg-background',
          )}>
          {label}{' '}
          <span className="ml-0.5 font-normal">
            {formatNumber(countRows(rows, name))}
          </span>
        </button>
      ))}
      <div className="relative ml-auto min-w-32 max-w-52 flex-1">
        <Search size={16} className="absolute left-3 top-3 text-muted" />
        <input
          type="search"
          aria-label="Search sites and usernames"
          placeholder="Search"
          spellCheck={false}
          value={searchText}
          onChange={event => onSearchChange(event.target.value)}
          className="text-field h-10 w-full pl-9 pr-2 text-secondary"
        />
      </div>
    </div>
  );
}
