import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {SiteSummary} from '../../domain/sites/siteSummaries';
import {AppText} from '../../shared/components/AppText';
import {Card} from '../../shared/components/Card';
import {PageTitle} from '../../shared/components/Headings';
import {IconTile} from '../../shared/components/IconTile';
import {CatalogueNotice} from './CatalogueNotice';
import {STATUS_DISPLAYS} from './siteStatusDisplay';
import {useLastCheckText} from './useLastCheckText';

export function SiteHeading({
  summary: {site, status},
}: {
  summary: SiteSummary;
}): ReactElement {
  const lastCheckText = useLastCheckText();
  const {icon, tone, title, explanation} = STATUS_DISPLAYS[status];
  const isWatched = status !== 'notWatched';
  return (
    <>
      <PageTitle
        title={site.label}
        subtitle={
          isWatched && site.domain !== site.label ? site.domain : undefined
        }
      />
      <Card tone={tone} className="flex-row gap-3 p-4">
        <IconTile icon={icon} tone={tone} fill="solid" />
        <View className="flex-1 gap-0.5">
          <AppText variant="section" color={tone === 'muted' ? 'text' : tone}>
            {title}
          </AppText>
          <AppText variant="secondary">{explanation}</AppText>
          {isWatched && status !== 'missing' && (
            <AppText variant="secondary" color="muted" className="pt-1">
              {lastCheckText}
            </AppText>
          )}
        </View>
      </Card>
      {isWatched && <CatalogueNotice />}
    </>
  );
}
