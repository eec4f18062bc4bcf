import clsx from 'clsx';
import {CircleHelp, ShieldCheck} from 'lucide-react';
import type {ReactElement} from 'react';
import type {ScanSummary} from '../../../../core/sync/syncState';
import {BRAND_GRADIENT_STYLE} from '../../components/brandGradient';
import {IconTile} from '../../components/IconTile';
import {formatNumber} from '../../formatting';
import type {AccountRow} from './accountRows';
import {countRows} from './filters';
import type {FilterName} from './filters';
import {Gauge} from './Gauge';
import {STATUS_STYLES} from './statusStyles';
import {formatBreachedCount, getVerdict} from './verdict';

const TILE_FILTERS = ['breached', 'reused', 'unchecked'] as const;

type SummaryProps = {
  rows: AccountRow[];
  lastScan: ScanSummary;
  filterName: FilterName;
  onFilterChange: (filterName: FilterName) => void;
};

export function Summary({
  rows,
  lastScan,
  filterName,
  onFilterChange,
}: SummaryProps): ReactElement {
  const openCount = countRows(rows, 'toFix');
  const fixedCount = countRows(rows, 'fixed');
  const totalCount = openCount + fixedCount;
  const verdict = getVerdict({openCount, fixedCount}, lastScan);
  const VerdictIcon = verdict.isClean ? ShieldCheck : CircleHelp;
  const tileValues = {
    breached: formatBreachedCount(countRows(rows, 'breached'), lastScan),
    reused: formatNumber(countRows(rows, 'reused')),
    unchecked: formatNumber(lastScan.uncheckedCount),
  };

  return (
    <div className="grid grid-cols-3 gap-3 lg:grid-cols-[3.3fr_1fr_1fr_1fr]">
      <section
        className="col-span-3 flex items-center gap-5 rounded-hero px-5 py-4 lg:col-span-1"
        style={BRAND_GRADIENT_STYLE}>
        {openCount > 0 ? (
          <Gauge fraction={fixedCount / totalCount}>
            <span className="text-title font-extrabold leading-7">
              {formatNumber(fixedCount)}
            </span>
            <span className="text-label">of {formatNumber(totalCount)}</span>{' '}
            <span className="absolute inset-x-0 bottom-1.5 text-label font-semibold">
              fixed
            </span>
          </Gauge>
        ) : (
          <Gauge fraction={verdict.isClean ? 1 : 0}>
            <VerdictIcon size={38} strokeWidth={1.8} />
          </Gauge>
        )}
        <div aria-live="polite" className="space-y-1">
          <h2 className="text-heading font-bold">{verdict.title}</h2>
          <p className="text-balance text-secondary">{verdict.detail}</p>
        </div>
      </section>
      {TILE_FILTERS.map(name => {
        const {label, tone, icon: Icon} = STATUS_STYLES[name];
        return (
          <button
            key={name}
            type="button"
            aria-pressed={name === filterName}
            onClick={() => onFilterChange(name === filterName ? 'toFix' : name)}
            className={clsx(
              'card flex flex-col items-start justify-between gap-1 px-4 py-3.5 hover:border-accent',
              name === filterName && 'border-accent ring-1 ring-accent',
            )}>
            <IconTile tone={tone}>
              <Icon />
            </IconTile>
            <span className="text-left">
              <span className="block text-heading font-extrabold">
                {tileValues[name]}
              </span>{' '}
              <span className="block text-secondary font-semibold">
                {label}
              </span>
            </span>
          </button>
        );
      })}
    </div>
  );
}
