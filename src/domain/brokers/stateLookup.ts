import {US_STATES, type UsState} from '../../content/brokers/usStates';

const MAXIMUM_SUGGESTION_COUNT = 4;

function toSearchKey(text: string): string {
  return text.toLowerCase().replace(/[\s.,]/g, '');
}

/** Accepts a name or a code in any case, with or without periods. */
export function findUsState(text: string): UsState | undefined {
  const key = toSearchKey(text);
  return US_STATES.find(
    ({name, code}) => toSearchKey(name) === key || toSearchKey(code) === key,
  );
}

/** Returns the states whose name or code `text` could be the start of. */
export function suggestUsStates(text: string): UsState[] {
  const key = toSearchKey(text);
  const exactMatch = findUsState(text);
  if (key === '' || (exactMatch && toSearchKey(exactMatch.name) === key)) {
    return [];
  }
  const prefixMatches = US_STATES.filter(
    state => state !== exactMatch && toSearchKey(state.name).startsWith(key),
  );
  return [...(exactMatch ? [exactMatch] : []), ...prefixMatches].slice(
    0,
    MAXIMUM_SUGGESTION_COUNT,
  );
}
