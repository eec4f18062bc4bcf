import {useMemo, useState} from 'react';
import {
  clearAdvisorHistory,
  sortMessages,
} from '../../domain/advisor/advisorHistory';
import type {AdvisorMessage} from '../../domain/advisor/advisorRecords';
import {useAppData} from '../../shared/hooks/useAppData';
import {useRuntime} from '../../shared/hooks/useRuntime';

/** Even, so that a question stays with its answer. */
const PAGE_MESSAGE_COUNT = 10;

export type AdvisorHistory = {
  visibleMessages: AdvisorMessage[];
  hiddenCount: number;
  showEarlierMessages: () => void;
  clearMessages: () => void;
};

/** Shows the messages added since the screen opened and, with `showsLatestPage`, one page before them. */
export function useAdvisorHistory(showsLatestPage: boolean): AdvisorHistory {
  const {store} = useRuntime();
  const storedMessages = useAppData(data => data.advisorMessages);
  const messages = useMemo(
    () => sortMessages(storedMessages),
    [storedMessages],
  );
  const [lastHiddenId, setLastHiddenId] = useState(
    messages[messages.length - 1 - (showsLatestPage ? PAGE_MESSAGE_COUNT : 0)]
      ?.id,
  );
  const hiddenCount = messages.findIndex(({id}) => id === lastHiddenId) + 1;
  return {
    visibleMessages: messages.slice(hiddenCount),
    hiddenCount,
    showEarlierMessages: () =>
      setLastHiddenId(messages[hiddenCount - 1 - PAGE_MESSAGE_COUNT]?.id),
    clearMessages: () => store.update(clearAdvisorHistory),
  };
}
