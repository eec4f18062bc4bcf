import type {ReactElement} from 'react';
import {Card} from '../../shared/components/Card';
import {DetailRow} from '../../shared/components/DetailRow';
import {PageTitle, Section} from '../../shared/components/Headings';
import {Screen} from '../../shared/components/Screen';
import {PRIVACY_SECTIONS} from './privacySections';

export function PrivacyScreen(): ReactElement {
  return (
    <Screen title="Privacy">
      <PageTitle
        title="We keep no list of users"
        subtitle="No account, no ads and no tracking by us."
      />
      {PRIVACY_SECTIONS.map(({title, rows}) => (
        <Section key={title} title={title}>
          <Card className="gap-3.5 p-4">
            {rows.map(row => (
              <DetailRow key={row.title} {...row} />
            ))}
          </Card>
        </Section>
      ))}
    </Screen>
  );
}
