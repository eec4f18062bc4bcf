import type {AppData} from '../appData';
import type {
  AdvisorAnswer,
  AdvisorMessage,
  AdvisorRequest,
} from './advisorRecords';

const MAX_PASTED_EXCERPT_LENGTH = 200;

/** Oldest first. */
export function sortMessages(
  messages: AppData['advisorMessages'],
): AdvisorMessage[] {
  return Object.values(messages).sort(
    (a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt),
  );
}

/** Each timestamp exceeds all earlier ones, so the order survives a clock that is set back. */
function addMessage(
  draft: AppData,
  message: Omit<AdvisorMessage, 'createdAt'>,
  now: Date,
): void {
  const createdAtMs = Object.values(draft.advisorMessages).reduce(
    (minimumMs, {createdAt}) => Math.max(minimumMs, Date.parse(createdAt) + 1),
    now.getTime(),
  );
  draft.advisorMessages[message.id] = {
    ...message,
    createdAt: new Date(createdAtMs).toISOString(),
  };
}

export function addExchange(
  draft: AppData,
  {questionId, answerId}: {questionId: string; answerId: string},
  {question, tab, pasted}: AdvisorRequest,
  {answer, answerSource, guideTitle, isRefusal}: AdvisorAnswer,
  now: Date,
): void {
  const pastedExcerpt = pasted?.slice(0, MAX_PASTED_EXCERPT_LENGTH);
  addMessage(
    draft,
    {id: questionId, role: 'user', text: question, tab, pastedExcerpt},
    now,
  );
  addMessage(
    draft,
    {
      id: answerId,
      role: 'assistant',
      text: answer,
      tab,
      answerSource,
      guideTitle,
      isRefusal,
    },
    now,
  );
}

export function clearAdvisorHistory(draft: AppData): void {
  draft.advisorMessages = {};
}
