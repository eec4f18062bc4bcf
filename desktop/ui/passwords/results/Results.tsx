import {Eraser, ScanSearch} from 'lucide-react';
import {useMemo, useState} from 'react';
import type {ReactElement} from 'react';
import type {ScanSummary} from '../../../../core/sync/syncState';
import {Button} from '../../components/Button';
import {ConfirmButton} from '../../components/ConfirmButton';
import {PageHeader} from '../../components/PageHeader';
import {formatCount, formatTimestamp} from '../../formatting';
import type {CompanionState} from '../../launcher/queries';
import {eraseResults} from '../../launcher/requests';
import {forgetReport, showView, useScanSession} from '../../scan/scanSession';
import {AccountDetail} from './AccountDetail';
import {AccountList} from './AccountList';
import {buildAccountRows, isOpen} from './accountRows';
import {DeleteExportNotice} from './DeleteExportNotice';
import {EmptyList} from './EmptyList';
import {filterRows} from './filters';
import type {FilterName} from './filters';
import {ListToolbar} from './ListToolbar';
import {ScannedFiles} from './ScannedFiles';
import {Summary} from './Summary';
import {UncheckedNotice} from './UncheckedNotice';

export function Results({
  state,
  lastScan,
}: {
  state: CompanionState;
  lastScan: ScanSummary;
}): ReactElement {
  const report = useScanSession(session => session.report);
  const rows = useMemo(
    () => buildAccountRows(state.findings, report?.accounts ?? []),
    [state.findings, report],
  );
  const [filterName, setFilterName] = useState<FilterName>(() =>
    rows.some(isOpen) ? 'toFix' : 'all',
  );
  const [searchText, setSearchText] = useState('');
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const visibleRows = useMemo(
    () => filterRows(rows, filterName, searchText),
    [rows, filterName, searchText],
  );
  const selectedRow = rows.find(row => row.id === selectedId) ?? visibleRows[0];

  function changeQuery(nextFilterName: FilterName, nextSearchText = ''): void {
    setFilterName(nextFilterName);
    setSearchText(nextSearchText);
    setSelectedId(null);
  }

  return (
    <>
      <PageHeader
        title="Your passwords"
        subtitle={`${formatCount(lastScan.loginCount, 'login')} · scanned ${formatTimestamp(lastScan.scannedAt)}`}>
        <ConfirmButton
          label="Erase results"
          icon={Eraser}
          question="Erase these results?"
          consequence="They are removed from this computer and from a paired phone. Your passwords don’t change."
          onConfirm={() => eraseResults().then(forgetReport)}
        />
        <Button
          variant="soft"
          icon={ScanSearch}
          onClick={() => showView({name: 'welcome'})}>
          New scan
        </Button>
      </PageHeader>
      <Summary
        rows={rows}
        lastScan={lastScan}
        filterName={filterName}
        onFilterChange={changeQuery}
      />
      {lastScan.uncheckedCount > 0 && (
        <UncheckedNotice uncheckedCount={lastScan.uncheckedCount} />
      )}
      <DeleteExportNotice />
      <div className="flex flex-1 flex-col gap-3 lg:flex-row">
        <section
          aria-label="Results"
          className="card flex min-h-80 min-w-0 flex-1 flex-col">
          <ListToolbar
            rows={rows}
            filterName={filterName}
            onFilterChange={changeQuery}
            searchText={searchText}
            onSearchChange={text => changeQuery(filterName, text)}
          />
          <div className="relative flex flex-1">
            {visibleRows.length > 0 ? (
              <AccountList
                rows={visibleRows}
                selectedId={selectedRow?.id}
                isSample={lastScan.isSample}
                onSelect={setSelectedId}
              />
            ) : (
              <EmptyList
                isSearching={searchText !== ''}
                hasReport={report !== null}
                onShowAll={
                  rows.length > 0 ? () => changeQuery('all') : undefined
                }
              />
            )}
          </div>
        </section>
        {selectedRow && (
          <AccountDetail
            row={selectedRow}
            rows={rows}
            isSample={lastScan.isSample}
            onSelect={setSelectedId}
          />
        )}
        {!selectedRow && rows.length > 0 && (
          <p className="card hidden w-[40%] place-content-center text-secondary text-muted lg:grid">
            An account’s details appear here.
          </p>
        )}
      </div>
      <ScannedFiles files={report?.files ?? []} isSample={lastScan.isSample} />
    </>
  );
}
