import type {ReactElement} from 'react';
import {View} from 'react-native';
import {REVIEW_DATES} from '../../content/reviewDates';
import {RECOVERY_CODE_FACTS} from '../../content/sign-in/methodGuides';
import {AppText} from '../../shared/components/AppText';
import {AskAdvisorRow} from '../../shared/components/AskAdvisorRow';
import {Card} from '../../shared/components/Card';
import {Section} from '../../shared/components/Headings';
import {formatDate} from '../../shared/formatting/dates';

/** The part of a guide that is the same for every account. */
export function GuideNotes(): ReactElement {
  return (
    <>
      <Section title="About recovery codes">
        <Card className="gap-3 p-4">
          {RECOVERY_CODE_FACTS.map(({title, text}) => (
            <View key={title}>
              <AppText variant="strong">{title}</AppText>
              <AppText variant="secondary" color="muted">
                {text}
              </AppText>
            </View>
          ))}
        </Card>
      </Section>
      <AskAdvisorRow tab="Sign-in" />
      <AppText variant="secondary" color="muted" className="px-1">
        Reviewed {formatDate(REVIEW_DATES.signIn)}. If a page has moved, search
        the site's help for "two-step" or "passkey".
      </AppText>
    </>
  );
}
