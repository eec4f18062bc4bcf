import {isRecheckDue} from '../../domain/brokers/brokerProgress';
import {
  getBrokerStatus,
  setBrokerStatus,
} from '../../domain/brokers/brokerStatus';
import {toDay} from '../../domain/dates';
import type {BrokerRecord, BrokerStatus} from '../../domain/records';
import {useAppData} from '../../shared/hooks/useAppData';
import {useRuntime} from '../../shared/hooks/useRuntime';

type BrokerRecordState = Pick<BrokerRecord, 'requestedAt' | 'recheckAt'> & {
  status: BrokerStatus;
  isDue: boolean;
  setStatus: (status: BrokerStatus) => void;
};

export function useBrokerRecord(brokerKey: string): BrokerRecordState {
  const {store} = useRuntime();
  const state = useAppData((data, now) => {
    const record = data.brokerRecords[brokerKey];
    return {
      status: getBrokerStatus(data, brokerKey),
      requestedAt: record?.requestedAt,
      recheckAt: record?.recheckAt,
      isDue: isRecheckDue(record, toDay(now)),
    };
  });
  return {
    ...state,
    setStatus: status =>
      store.update((draft, now) =>
        setBrokerStatus(draft, brokerKey, status, now),
      ),
  };
}
