import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Laptop from 'lucide-react-native/icons/laptop';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {AppData} from '../../../domain/appData';
import {toDay} from '../../../domain/dates';
import type {FindingAccount} from '../../../domain/findings/findingAccounts';
import {getVerdictAfterFailedSync} from '../../../domain/findings/scanVerdict';
import {AppText} from '../../../shared/components/AppText';
import {PageTitle} from '../../../shared/components/Headings';
import {ProgressBar} from '../../../shared/components/ProgressBar';
import {StateView} from '../../../shared/components/StateView';
import {formatCount, formatNumber} from '../../../shared/formatting/counts';
import {formatRecentDate} from '../../../shared/formatting/dates';
import {SCAN_VERDICT_TITLES} from '../../../shared/formatting/scanVerdicts';
import {useAppData} from '../../../shared/hooks/useAppData';
import {useSyncStatus} from '../../../shared/hooks/useSyncStatus';
import {
  selectAccountGroups,
  selectScanVerdict,
} from '../../../store/findingSelectors';

const VERDICT_DISPLAYS = {
  noScan: {
    icon: Laptop,
    text: 'Scan your passwords with Porchlight on your computer. If you already did, choose "Send results" there.',
  },
  incomplete: {
    icon: CircleDashed,
    text: "There may be passwords to change that we can't show here.",
  },
  noLogins: {
    icon: FileQuestionMark,
    text: 'The scanned file had no saved passwords. Export them again and scan the new file.',
  },
  sample: {
    icon: FlaskConical,
    text: 'Your passwords were not checked against real breaches.',
  },
  outOfDate: {
    icon: CloudOff,
    text: "Nothing was left to fix at the last sync, but we couldn't get your latest results.",
  },
  allFixed: {
    icon: ShieldCheck,
    text: 'Scan again on your computer to check your new passwords.',
  },
  clean: {
    icon: ShieldCheck,
    text: 'None of the scanned passwords was in a known breach or used twice.',
  },
};

/** "214 logins · scanned today" */
function selectScanText(data: AppData, now: Date): string | undefined {
  const lastScan = data.sync.pairing?.lastScan;
  return lastScan
    ? `${formatCount(lastScan.loginCount, 'login')} · scanned ${formatRecentDate(lastScan.scannedAt, toDay(now))}`
    : undefined;
}

/** Home and the score count findings, and an account can have two. */
function describeProblemCount(accounts: FindingAccount[]): string | undefined {
  const overlapCount = accounts.filter(
    ({isBreached, isReused}) => isBreached && isReused,
  ).length;
  return overlapCount > 0
    ? `Home counts ${formatCount(accounts.length + overlapCount, 'problem')}, because ${formatCount(overlapCount, 'password is', 'passwords are')} both breached and reused. One change fixes both.`
    : undefined;
}

export function ScanHeading(): ReactElement {
  const storedVerdict = useAppData(selectScanVerdict);
  const {problem} = useSyncStatus();
  const verdict = problem
    ? getVerdictAfterFailedSync(storedVerdict)
    : storedVerdict;
  const scanText = useAppData(selectScanText);
  const {open, fixed} = useAppData(selectAccountGroups);

  if (verdict !== 'open') {
    return (
      <StateView
        size={148}
        title={SCAN_VERDICT_TITLES[verdict]}
        {...VERDICT_DISPLAYS[verdict]}>
        {scanText !== undefined && (
          <AppText
            variant="secondaryStrong"
            color="muted"
            className="text-center">
            {scanText}
          </AppText>
        )}
      </StateView>
    );
  }
  const problemCountText = describeProblemCount(open);
  const totalCount = open.length + fixed.length;
  const progressText = `${formatNumber(fixed.length)} of ${formatNumber(totalCount)} fixed`;
  return (
    <View className="gap-3">
      <PageTitle
        title={`${formatCount(open.length, 'password')} to change`}
        subtitle={scanText}
      />
      <View className="gap-1.5">
        <AppText variant="secondary" color="muted">
          {progressText}
        </AppText>
        <ProgressBar
          label={progressText}
          tone="success"
          value={fixed.length}
          maximum={totalCount}
        />
      </View>
      {problemCountText !== undefined && (
        <AppText variant="secondary" color="muted">
          {problemCountText}
        </AppText>
      )}
    </View>
  );
}
