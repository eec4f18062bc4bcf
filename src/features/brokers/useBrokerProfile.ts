import {useEffect, useState} from 'react';
import {useAppData} from '../../shared/hooks/useAppData';
import {useRuntime} from '../../shared/hooks/useRuntime';
import {
  loadBrokerProfile,
  type BrokerProfileResult,
} from '../../store/actions/brokerProfileActions';

type LoadResult = BrokerProfileResult | {status: 'loading'; profile?: never};
export type BrokerProfileState = LoadResult & {retry: () => void};

/** Decrypts the profile, and again whenever it changes. The plaintext lives only in component state. */
export function useBrokerProfile(): BrokerProfileState {
  const runtime = useRuntime();
  const ciphertext = useAppData(data => data.brokerProfile.ciphertext);
  const [retryCount, setRetryCount] = useState(0);
  const [result, setResult] = useState<LoadResult>({
    status: ciphertext === undefined ? 'empty' : 'loading',
  });

  useEffect(() => {
    let isCurrent = true;
    void loadBrokerProfile(runtime).then(newResult => {
      if (isCurrent) {
        setResult(newResult);
      }
    });
    return () => {
      isCurrent = false;
    };
  }, [runtime, ciphertext, retryCount]);

  function retry(): void {
    setResult({status: 'loading'});
    setRetryCount(count => count + 1);
  }

  return {...result, retry};
}
