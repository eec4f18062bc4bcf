import type {LucideIcon} from 'lucide-react-native';
import {useState, type ReactElement, type ReactNode} from 'react';
import {IconTile} from './IconTile';
import {ListRow} from './ListRow';
import {Sheet} from './Sheet';

type Props = {
  icon: LucideIcon;
  title: string;
  subtitle: string;
  children: ReactNode;
};

/** A row that opens `children` in a sheet with the same title. */
export function SheetRow({
  icon,
  title,
  subtitle,
  children,
}: Props): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        leading={<IconTile icon={icon} />}
        title={title}
        subtitle={subtitle}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isVisible={isOpen} title={title} onClose={() => setIsOpen(false)}>
        {children}
      </Sheet>
    </>
  );
}
