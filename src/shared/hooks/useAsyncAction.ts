import {useRef, useState} from 'react';
import {
  getRequestFailure,
  type RequestFailure,
} from '../../services/requestFailure';

type AsyncAction<Arguments extends unknown[]> = {
  /** Does nothing while an earlier call is pending, so a double tap acts once. */
  run: (...args: Arguments) => void;
  isPending: boolean;
  failure: RequestFailure | undefined;
  clearFailure: () => void;
};

export function useAsyncAction<Arguments extends unknown[]>(
  action: (...args: Arguments) => Promise<unknown>,
): AsyncAction<Arguments> {
  const isRunning = useRef(false);
  const [isPending, setIsPending] = useState(false);
  const [failure, setFailure] = useState<RequestFailure>();

  function run(...args: Arguments): void {
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    setIsPending(true);
    setFailure(undefined);
    action(...args)
      .catch((error: unknown) => setFailure(getRequestFailure(error)))
      .finally(() => {
        isRunning.current = false;
        setIsPending(false);
      });
  }

  return {run, isPending, failure, clearFailure: () => setFailure(undefined)};
}
