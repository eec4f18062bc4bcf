import FlaskConical from 'lucide-react-native/icons/flask-conical';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';
import {Notice} from '../../../shared/components/Notice';
import {formatCount} from '../../../shared/formatting/counts';
import {useAppData} from '../../../shared/hooks/useAppData';
import {selectScanVerdict} from '../../../store/findingSelectors';

/** Says why the list may miss a problem. */
export function ScanCaveats(): ReactElement {
  const verdict = useAppData(selectScanVerdict);
  const lastScan = useAppData(data => data.sync.pairing?.lastScan);
  const omittedCount = useAppData(
    data => data.sync.pairing?.omittedFindingCount ?? 0,
  );
  const uncheckedCount = lastScan?.uncheckedCount ?? 0;
  return (
    <>
      {lastScan?.isSample && verdict !== 'sample' && (
        <Notice
          tone="warning"
          icon={FlaskConical}
          title="These are sample results"
          text="Your passwords were not checked against real breaches."
        />
      )}
      {uncheckedCount > 0 && (
        <Notice
          tone="warning"
          icon={TriangleAlert}
          title={`${formatCount(uncheckedCount, 'login')} not checked for breaches`}
          text="Scan again on your computer to finish the check."
        />
      )}
      {omittedCount > 0 && (
        <Notice
          tone="warning"
          icon={TriangleAlert}
          title={`${formatCount(omittedCount, 'more problem')} on your computer`}
          text="This phone holds the most serious ones. More arrive as you fix these."
        />
      )}
    </>
  );
}
