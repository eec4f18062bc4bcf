import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {SiteSummary} from '../../domain/sites/siteSummaries';
import {AppText} from '../../shared/components/AppText';
import {Card} from '../../shared/components/Card';
import {Icon} from '../../shared/components/Icon';
import {LetterAvatar} from '../../shared/components/LetterAvatar';
import {SpringPressable} from '../../shared/components/SpringPressable';
import {formatSiteStatus, STATUS_DISPLAYS} from './siteStatusDisplay';

const ACCESSIBILITY_ACTIONS = [{name: 'delete', label: 'Delete'}];

type Props = {
  summary: SiteSummary;
  onPress: () => void;
  /** The screen reader's equivalent of the swipe. */
  onDelete: () => void;
};

export function SiteRow({summary, onPress, onDelete}: Props): ReactElement {
  const {site, status} = summary;
  const {icon, tone} = STATUS_DISPLAYS[status];
  const statusColor = tone === 'accent' ? 'muted' : tone;
  const hasDistinctDomain = site.domain !== '' && site.domain !== site.label;
  return (
    <Card>
      <SpringPressable
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={onDelete}
        onPress={onPress}>
        <View className="flex-row items-center gap-3 px-4 py-3.5">
          <LetterAvatar name={site.label} tone={tone} />
          <View className="flex-1">
            <AppText variant="strong">{site.label}</AppText>
            {hasDistinctDomain && (
              <AppText variant="secondary" color="muted" numberOfLines={1}>
                {site.domain}
              </AppText>
            )}
            <View className="flex-row items-center gap-1.5 pt-0.5">
              <Icon icon={icon} color={statusColor} size={15} />
              <AppText variant="label" color={statusColor} className="flex-1">
                {formatSiteStatus(summary)}
              </AppText>
            </View>
          </View>
          <Icon icon={ChevronRight} color="muted" size={20} />
        </View>
      </SpringPressable>
    </Card>
  );
}
