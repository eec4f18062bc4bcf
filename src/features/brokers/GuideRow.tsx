import type {LucideIcon} from 'lucide-react-native';
import {useState, type ReactElement} from 'react';
import type {GuideStep} from '../../content/guideStep';
import {AppText} from '../../shared/components/AppText';
import {Card} from '../../shared/components/Card';
import {IconTile} from '../../shared/components/IconTile';
import {ListRow} from '../../shared/components/ListRow';
import {Sheet} from '../../shared/components/Sheet';
import {NumberedSteps} from '../../shared/components/Steps';

type Props = {
  icon: LucideIcon;
  subtitle: string;
  guide: {title: string; summary: string; steps: readonly GuideStep[]};
};

/** A row that opens a short guide in a sheet. */
export function GuideRow({icon, subtitle, guide}: Props): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        leading={<IconTile icon={icon} />}
        title={guide.title}
        subtitle={subtitle}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isVisible={isOpen}
        title={guide.title}
        onClose={() => setIsOpen(false)}>
        <AppText color="muted">{guide.summary}</AppText>
        <Card className="p-4">
          <NumberedSteps steps={guide.steps} />
        </Card>
      </Sheet>
    </>
  );
}
