import {useMemo, useState, type ReactElement} from 'react';
import {Text, View} from 'react-native';
import type {ScamCheck} from '../../../domain/scam/scamRecords';
import {splitByEvidence} from '../../../domain/scam/splitByEvidence';
import {AppText} from '../../../shared/components/AppText';
import {Card} from '../../../shared/components/Card';
import {TextLink} from '../../../shared/components/TextLink';

const MAX_SHORT_TEXT_LENGTH = 320;
const COLLAPSED_LINE_COUNT = 7;

type Props = {check: ScamCheck; maskedText: string | undefined};

/** The text is not selectable, because the system's selection menu offers to open links. */
export function MessageCard({check, maskedText}: Props): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const text = isExpanded && maskedText ? maskedText : check.excerpt;
  const segments = useMemo(
    () => splitByEvidence(text, check.signals),
    [text, check.signals],
  );
  const isLong = check.excerpt.length > MAX_SHORT_TEXT_LENGTH;
  const isPartial = check.isExcerptTruncated && maskedText === undefined;
  return (
    <Card className="gap-2 p-4">
      <AppText
        numberOfLines={
          isLong && !isExpanded ? COLLAPSED_LINE_COUNT : undefined
        }>
        {segments.map(segment =>
          segment.isEvidence ? (
            <Text
              key={segment.start}
              testID="evidence"
              className="bg-warning-soft font-bold text-text">
              {segment.text}
            </Text>
          ) : (
            segment.text
          ),
        )}
      </AppText>
      {isExpanded && isPartial && (
        <AppText variant="secondary" color="muted">
          We checked the whole message and saved only its start.
        </AppText>
      )}
      {isLong && (
        <View className="-my-2">
          <TextLink
            label={isExpanded ? 'Show less' : 'Show more'}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        </View>
      )}
    </Card>
  );
}
