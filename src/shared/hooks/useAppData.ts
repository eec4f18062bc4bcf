import {useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';
import type {AppData} from '../../domain/appData';
import {selectToday} from '../../store/selectors';
import {useRuntime} from './useRuntime';

/**
 * Re-renders when the selected value changes, compared one level deep. A
 * selector that builds nested objects must be memoized with `createSelector`.
 */
export function useAppData<Value>(
  select: (data: AppData, now: Date) => Value,
): Value {
  const {store} = useRuntime();
  return useStore(
    store,
    useShallow(({data, now}) => select(data, now)),
  );
}

/** Returns the local calendar day, YYYY-MM-DD. */
export function useToday(): string {
  return useAppData(selectToday);
}
