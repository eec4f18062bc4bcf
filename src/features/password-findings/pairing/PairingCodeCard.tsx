import {useEffect, useState, type ReactElement} from 'react';
import {ActivityIndicator, Platform, StyleSheet, View} from 'react-native';
import {BRAND_COLORS} from '../../../../core/palette';
import {AppText} from '../../../shared/components/AppText';
import {BrandGradient} from '../../../shared/components/BrandGradient';
import {useRuntime} from '../../../shared/hooks/useRuntime';
import {useSyncStatus} from '../../../shared/hooks/useSyncStatus';

const GROUPS_PER_LINE = 3;

/** Returns undefined while loading and null after a failed read, which is retried after each sync. */
function usePairingCode(): string | null | undefined {
  const {secretStore} = useRuntime().services;
  const syncStatus = useSyncStatus();
  const [code, setCode] = useState<string | null>();
  const hasCode = typeof code === 'string';
  useEffect(() => {
    if (!hasCode) {
      secretStore.getSecret('pairingCode').then(setCode, () => setCode(null));
    }
  }, [secretStore, hasCode, syncStatus]);
  return code;
}

function CodeText({code}: {code: string}): ReactElement {
  const groups = code.split('-');
  const lines = [
    groups.slice(0, GROUPS_PER_LINE),
    groups.slice(GROUPS_PER_LINE),
  ];
  return (
    <AppText
      selectable
      variant="title"
      color="white"
      maxFontSizeMultiplier={1.1}
      accessibilityHint={groups.map(group => [...group].join(' ')).join(', ')}
      className="text-center"
      style={styles.code}>
      {lines.map(line => line.join(' ')).join('\n')}
    </AppText>
  );
}

export function PairingCodeCard(): ReactElement {
  const code = usePairingCode();
  return (
    <View className="overflow-hidden rounded-hero bg-brand">
      <BrandGradient />
      <View className="min-h-36 items-center justify-center gap-2 px-3 py-5">
        <AppText variant="secondaryStrong" color="white">
          Your pairing code
        </AppText>
        {code === undefined && (
          <ActivityIndicator
            aria-label="Loading the code"
            color={BRAND_COLORS.onGradient}
          />
        )}
        {code === null && (
          <AppText color="white" className="text-center">
            We can't show it right now.
          </AppText>
        )}
        {code ? <CodeText code={code} /> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  code: {fontFamily: Platform.select({ios: 'Menlo', default: 'monospace'})},
});
