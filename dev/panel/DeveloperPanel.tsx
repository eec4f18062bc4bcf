import Wrench from 'lucide-react-native/icons/wrench';
import {useState, type ReactElement} from 'react';
import {Pressable, StyleSheet} from 'react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Icon} from '../../src/shared/components/Icon';
import {Sheet} from '../../src/shared/components/Sheet';
import {RuntimeContext} from '../../src/shared/hooks/useRuntime';
import type {DevEnvironment} from '../devEnvironment';
import {BreachControls} from './BreachControls';
import {DesktopControls} from './DesktopControls';
import {DeviceControls} from './DeviceControls';
import {PlanControls} from './PlanControls';

export function DeveloperPanel({
  environment,
}: {
  environment: DevEnvironment;
}): ReactElement {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <>
      <Pressable
        role="button"
        aria-label="Developer panel"
        hitSlop={12}
        onPress={() => setIsVisible(true)}
        style={styles.handle}>
        <Icon icon={Wrench} color="on-accent" size={12} />
      </Pressable>
      {isVisible && (
        // Android reports no insets, so no children render, for a provider without height.
        <SafeAreaProvider style={StyleSheet.absoluteFill}>
          <RuntimeContext value={environment.runtime}>
            <Sheet
              isVisible
              title="Developer panel"
              onClose={() => setIsVisible(false)}>
              <DeviceControls environment={environment} />
              <PlanControls environment={environment} />
              <BreachControls environment={environment} />
              <DesktopControls environment={environment} />
            </Sheet>
          </RuntimeContext>
        </SafeAreaProvider>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    right: 0,
    top: '55%',
    width: 16,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
    backgroundColor: '#556173',
  },
});
