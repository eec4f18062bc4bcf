import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Pill} from '../../shared/components/Pill';
import {SpringPressable} from '../../shared/components/SpringPressable';
import {formatPlanName} from '../../shared/formatting/plans';
import {useAppData} from '../../shared/hooks/useAppData';
import {useAppNavigation} from '../../shared/hooks/useAppNavigation';

export function PlanPill(): ReactElement {
  const navigation = useAppNavigation();
  const planName = useAppData((data, now) => formatPlanName(data.plan, now));
  return (
    <SpringPressable
      accessibilityHint="Opens plans"
      onPress={() => navigation.navigate('Paywall')}
      className="max-w-full">
      <View className="min-h-12 justify-center">
        <Pill label={planName} />
      </View>
    </SpringPressable>
  );
}
