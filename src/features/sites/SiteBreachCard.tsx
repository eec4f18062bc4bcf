import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import type {SiteBreachEntry} from '../../domain/sites/siteSummaries';
import {getSiteTaskRef} from '../../domain/sites/siteTaskRules';
import {Button} from '../../shared/components/Button';
import {Card, Divider} from '../../shared/components/Card';
import {Icon} from '../../shared/components/Icon';
import {LeakedItems} from '../../shared/components/LeakedItems';
import {ListRow} from '../../shared/components/ListRow';
import {Pill} from '../../shared/components/Pill';
import {formatMonth, formatRecentDate} from '../../shared/formatting/dates';
import {useToday} from '../../shared/hooks/useAppData';
import {useOpenFix} from '../../shared/hooks/useOpenFix';

type Props = {
  siteId: string;
  entry: SiteBreachEntry;
  isInitiallyExpanded: boolean;
};

function getBadge({isNew, isFixed}: SiteBreachEntry): ReactElement | undefined {
  if (isFixed) {
    return <Pill tone="success" icon={Check} label="Fixed" />;
  }
  return isNew ? <Pill tone="danger" label="New" /> : undefined;
}

export function SiteBreachCard({
  siteId,
  entry,
  isInitiallyExpanded,
}: Props): ReactElement {
  const openFix = useOpenFix();
  const today = useToday();
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const {breach, alertedAt, isFixed} = entry;
  const month = formatMonth(breach.breachDate);
  const buttonLabel = isFixed ? 'See the fix' : 'Fix';
  return (
    <Card>
      <ListRow
        aria-expanded={isExpanded}
        title={breach.title}
        subtitle={
          alertedAt === undefined
            ? month
            : `${month} · alerted ${formatRecentDate(alertedAt, today)}`
        }
        badge={getBadge(entry)}
        trailing={
          <Icon
            icon={isExpanded ? ChevronUp : ChevronDown}
            color="muted"
            size={20}
          />
        }
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <>
          <Divider />
          <View className="gap-4 p-4">
            <LeakedItems breach={breach} />
            <Button
              variant="secondary"
              label={buttonLabel}
              accessibilityLabel={`${buttonLabel}: ${breach.title}, ${month}`}
              onPress={() => openFix(getSiteTaskRef(siteId, breach.id))}
            />
          </View>
        </>
      )}
    </Card>
  );
}
