import {defaultRangeExtractor, useVirtualizer} from '@tanstack/react-virtual';
import clsx from 'clsx';
import {useEffect, useRef} from 'react';
import type {KeyboardEvent, ReactElement} from 'react';
import {AccountHeading} from './AccountHeading';
import type {AccountRow} from './accountRows';

const ROW_HEIGHT_PX = 64;
const LIST_PADDING_PX = 8;

const INDEX_OFFSETS_BY_KEY: Record<string, number> = {
  ArrowDown: 1,
  ArrowUp: -1,
  PageDown: 10,
  PageUp: -10,
  End: Infinity,
  Home: -Infinity,
};

type AccountListProps = {
  rows: AccountRow[];
  selectedId: string | undefined;
  isSample: boolean;
  onSelect: (id: string) => void;
};

/** A list box that renders only the visible rows. */
export function AccountList({
  rows,
  selectedId,
  isSample,
  onSelect,
}: AccountListProps): ReactElement {
  const scrollElement = useRef<HTMLDivElement>(null);
  const selectedIndex = rows.findIndex(row => row.id === selectedId);
  const virtualizer = useVirtualizer({
    count: rows.length,
    getScrollElement: () => scrollElement.current,
    estimateSize: () => ROW_HEIGHT_PX,
    overscan: 6,
    paddingStart: LIST_PADDING_PX,
    paddingEnd: LIST_PADDING_PX,
    scrollPaddingStart: LIST_PADDING_PX,
    scrollPaddingEnd: LIST_PADDING_PX,
    // The selected row stays rendered, because `aria-activedescendant` refers to it.
    rangeExtractor: range =>
      [...new Set([...defaultRangeExtractor(range), selectedIndex])]
        .filter(index => index >= 0)
        .sort((first, second) => first - second),
  });

  useEffect(() => {
    if (selectedIndex >= 0) {
      virtualizer.scrollToIndex(selectedIndex);
    }
  }, [selectedIndex, virtualizer]);

  function moveSelection(event: KeyboardEvent): void {
    const offset = INDEX_OFFSETS_BY_KEY[event.key];
    if (offset !== undefined) {
      event.preventDefault();
      const index = Math.min(selectedIndex + offset, rows.length - 1);
      onSelect(rows[Math.max(index, 0)]!.id);
    }
  }

  return (
    <div
      ref={scrollElement}
      role="listbox"
      aria-label="Accounts"
      aria-activedescendant={
        selectedIndex >= 0 ? `account-${selectedId}` : undefined
      }
      tabIndex={0}
      onKeyDown={moveSelection}
      className="absolute inset-0 overflow-y-auto rounded-b-card focus-visible:-outline-offset-2">
      <div className="relative" style={{height: virtualizer.getTotalSize()}}>
        {virtualizer.getVirtualItems().map(({index, start, size}) => {
          const row = rows[index]!;
          const isSelected = index === selectedIndex;
          return (
            <div
              key={row.id}
              id={`account-${row.id}`}
              role="option"
              aria-selected={isSelected}
              aria-setsize={rows.length}
              aria-posinset={index + 1}
              onClick={() => onSelect(row.id)}
              className={clsx(
                'absolute inset-x-2 flex cursor-pointer items-center gap-3 rounded-button px-3',
                isSelected ? 'bg-accent-soft' : 'hover:bg-background',
              )}
              style={{top: start, height: size}}>
              <AccountHeading
                row={row}
                isSample={isSample}
                isSelected={isSelected}
              />
            </div>
          );
        })}
      </div>
    </div>
  );
}
