import EyeOff from 'lucide-react-native/icons/eye-off';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type {ReactElement} from 'react';
import {ADVISOR_LIMITS} from '../../../domain/plans/planLimits';
import {Card} from '../../../shared/components/Card';
import {DetailRow} from '../../../shared/components/DetailRow';

export function FamilyFacts(): ReactElement {
  return (
    <Card className="gap-4 p-4">
      <DetailRow
        icon={Sparkles}
        title="Full access for each person"
        text={`Unlimited checks and ${ADVISOR_LIMITS.family} advisor questions a month.`}
      />
      <DetailRow
        icon={EyeOff}
        title="Only the plan is shared"
        text="Nobody sees anyone else's results or questions."
      />
    </Card>
  );
}
