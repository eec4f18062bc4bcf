import type {ReactElement} from 'react';
import {View} from 'react-native';
import {version} from '../../../package.json';
import {SOURCE_CREDITS} from '../../content/sourceCredits';
import {AppText} from '../../shared/components/AppText';
import {ListCard} from '../../shared/components/Card';
import {ExternalLink} from '../../shared/components/ExternalLink';
import {Section} from '../../shared/components/Headings';
import {Logo} from '../../shared/components/Logo';
import {Notice} from '../../shared/components/Notice';
import {Screen} from '../../shared/components/Screen';

export function NoticesScreen(): ReactElement {
  return (
    <Screen title="About">
      <View className="items-center gap-1 py-3">
        <Logo size={72} />
        <AppText variant="title" role="heading" className="pt-2">
          Porchlight
        </AppText>
        <AppText color="muted" className="text-center">
          Breach and scam checker · version {version}
        </AppText>
      </View>
      <Notice
        tone="muted"
        text="Porchlight gives general guidance, not legal or financial advice. No check can find everything. We aren't connected with the companies named in our guides."
      />
      <Section title="Sources">
        <ListCard>
          {SOURCE_CREDITS.map(({title, text, url}) => (
            <View key={title} className="px-4 pt-3.5">
              <AppText variant="strong">{title}</AppText>
              <AppText variant="secondary" color="muted">
                {text}
              </AppText>
              <ExternalLink label={`Open ${url.split('/')[2]}`} url={url} />
            </View>
          ))}
        </ListCard>
      </Section>
    </Screen>
  );
}
