import {useState, type ReactElement} from 'react';
import {getChecksNewestFirst} from '../../../domain/scam/scamChecks';
import {getScamOutcome} from '../../../domain/scam/scamOutcome';
import type {ScamCheck} from '../../../domain/scam/scamRecords';
import {Button} from '../../../shared/components/Button';
import {ListCard} from '../../../shared/components/Card';
import {Section} from '../../../shared/components/Headings';
import {IconTile} from '../../../shared/components/IconTile';
import {ListRow} from '../../../shared/components/ListRow';
import {formatRecentDate} from '../../../shared/formatting/dates';
import {SCAM_OUTCOME_LABELS} from '../../../shared/formatting/scamOutcomes';
import {useAppData, useToday} from '../../../shared/hooks/useAppData';
import {useAppNavigation} from '../../../shared/hooks/useAppNavigation';
import {OUTCOME_DISPLAYS} from '../outcomeDisplays';

const PAGE_SIZE = 10;
const PREVIEW_LENGTH = 56;

/** Returns an email's subject, or the start of the text, on one line. */
function formatPreview({excerpt}: ScamCheck): string {
  const subject = /^Subject: (.+)/m.exec(excerpt)?.[1];
  const characters = [...(subject ?? excerpt).replace(/\s+/g, ' ')];
  const preview = characters.slice(0, PREVIEW_LENGTH).join('');
  return characters.length > PREVIEW_LENGTH ? `${preview.trimEnd()}…` : preview;
}

function HistoryRow({check}: {check: ScamCheck}): ReactElement {
  const navigation = useAppNavigation();
  const today = useToday();
  const outcome = getScamOutcome(check);
  const {icon, tone} = OUTCOME_DISPLAYS[outcome];
  return (
    <ListRow
      leading={<IconTile icon={icon} tone={tone} />}
      title={`${SCAM_OUTCOME_LABELS[outcome]} · ${formatRecentDate(check.createdAt, today)}`}
      subtitle={formatPreview(check)}
      onPress={() => navigation.navigate('ScamResult', {checkId: check.id})}
    />
  );
}

export function ScamHistory(): ReactElement | null {
  const checks = useAppData(getChecksNewestFirst);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  if (checks.length === 0) {
    return null;
  }
  return (
    <Section title="Earlier checks">
      <ListCard>
        {checks.slice(0, visibleCount).map(check => (
          <HistoryRow key={check.id} check={check} />
        ))}
      </ListCard>
      {checks.length > visibleCount && (
        <Button
          variant="text"
          label="Show older checks"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Section>
  );
}
