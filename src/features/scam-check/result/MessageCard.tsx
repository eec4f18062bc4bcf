import {useMemo, useState, type ReactElement} from 'react';
import {Text, View} from 'react-native';
import type {ScamCheck} from '../../../domain/scam/scamRecords';
import {splitByEvidence} from '../../../domain/scam/splitByEvidence';
import {AppText} from '../../../shared/components/AppText';
import {Card} from '../../../shared/components/Card';
import {TextLink} from '../../../shared/components/TextLink';

type Props = {check: ScamCheck; maskedText: string | undefined};

/** The text is not selectable, because the system's selection menu offers to open links. */
export function MessageCard({check, maskedText}: Props): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const text = isExpanded && maskedText ? maskedText : check.excerpt;
  const segments = useMemo(
    () => splitByEvidence(text, check.signals),
    [text, check.signals],
  );
  return (
    <Card className="gap-2 p-4">
      <AppText>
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
      {check.isExcerptTruncated &&
        (maskedText ? (
          <View className="-my-2">
            <TextLink
              label={isExpanded ? 'Show less' : 'Show the whole message'}
              onPress={() => setIsExpanded(!isExpanded)}
            />
          </View>
        ) : (
          <AppText variant="secondary" color="muted">
            We checked the whole message and saved only its start.
          </AppText>
        ))}
    </Card>
  );
}
