import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Search from 'lucide-react-native/icons/search';
import type {ReactElement} from 'react';
import type {Coverage} from '../../domain/records';
import {Card} from '../../shared/components/Card';
import {DetailRow} from '../../shared/components/DetailRow';
import {Section} from '../../shared/components/Headings';
import {formatCount} from '../../shared/formatting/counts';
import {formatDate} from '../../shared/formatting/dates';

export function CoverageCard({
  coverage: {breachCount, updatedAt},
}: {
  coverage: Coverage;
}): ReactElement {
  return (
    <Section title="What this check covers">
      <Card className="gap-3.5 p-4">
        <DetailRow
          icon={Search}
          tone="muted"
          title={
            breachCount > 0
              ? `${formatCount(breachCount, 'breach', 'breaches')} searched`
              : 'Sample data only'
          }
          text={`Updated ${formatDate(updatedAt)}. Other breaches exist that we can't search.`}
        />
        <DetailRow
          icon={EyeOff}
          tone="muted"
          title="Sensitive breaches are left out"
          text="Anyone can type any address, so we don't show breaches of dating or adult sites and the like."
        />
        <DetailRow
          icon={CalendarCheck}
          tone="muted"
          title="This was a one-time check"
          text="We don't keep watching this address."
        />
      </Card>
    </Section>
  );
}
