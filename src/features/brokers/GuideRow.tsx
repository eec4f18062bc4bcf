import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import type {GuideStep} from '../../content/guideStep';
import {AppText} from '../../shared/components/AppText';
import {Card} from '../../shared/components/Card';
import {SheetRow} from '../../shared/components/SheetRow';
import {NumberedSteps} from '../../shared/components/Steps';

type Props = {
  icon: LucideIcon;
  subtitle: string;
  guide: {title: string; summary: string; steps: readonly GuideStep[]};
};

/** A row that opens a short guide in a sheet. */
export function GuideRow({icon, subtitle, guide}: Props): ReactElement {
  return (
    <SheetRow icon={icon} title={guide.title} subtitle={subtitle}>
      <AppText color="muted">{guide.summary}</AppText>
      <Card className="p-4">
        <NumberedSteps steps={guide.steps} />
      </Card>
    </SheetRow>
  );
}
