import {useState, type ReactElement} from 'react';
import {Section} from '../../src/shared/components/Headings';
import {SegmentedControl} from '../../src/shared/components/SegmentedControl';
import {refreshApp} from '../../src/store/actions/lifecycle';
import type {DevEnvironment} from '../devEnvironment';

const NETWORK_OPTIONS = [
  {value: 'online', label: 'Online'},
  {value: 'offline', label: 'Offline'},
];

const CLOCK_OPTIONS = [
  {value: '0', label: 'Today'},
  {value: '8', label: '+8 days'},
  {value: '32', label: '+32 days'},
  {value: '46', label: '+46 days'},
];

export function DeviceControls({
  environment,
}: {
  environment: DevEnvironment;
}): ReactElement {
  const {clock, network, runtime} = environment;
  const [isOffline, setIsOffline] = useState(network.isOffline);
  const [offsetDayCount, setOffsetDayCount] = useState(clock.offsetDayCount);

  function changeNetwork(value: string): void {
    network.isOffline = value === 'offline';
    setIsOffline(network.isOffline);
  }

  function changeClock(value: string): void {
    clock.offsetDayCount = Number(value);
    setOffsetDayCount(clock.offsetDayCount);
    void refreshApp(runtime);
  }

  return (
    <Section title="Network and clock">
      <SegmentedControl
        label="Network"
        options={NETWORK_OPTIONS}
        value={isOffline ? 'offline' : 'online'}
        onChange={changeNetwork}
      />
      <SegmentedControl
        label="Clock"
        options={CLOCK_OPTIONS}
        value={String(offsetDayCount)}
        onChange={changeClock}
      />
    </Section>
  );
}
