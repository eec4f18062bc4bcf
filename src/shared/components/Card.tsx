import {clsx} from 'clsx';
import {
  Children,
  Fragment,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react';
import {View} from 'react-native';
import {SOFT_BACKGROUND_CLASSES, type Tone} from '../theme/tones';

type Props = {children: ReactNode; tone?: Tone; className?: string};

/** Has no padding, because rows bring their own. Pass `className="p-4"` for other content. */
export function Card({children, tone, className}: Props): ReactElement {
  const colorClasses = tone
    ? ['border-transparent', SOFT_BACKGROUND_CLASSES[tone]]
    : 'border-border bg-surface';
  return (
    <View className={clsx('rounded-card border', colorClasses, className)}>
      {children}
    </View>
  );
}

export function Divider(): ReactElement {
  return <View className="mx-4 h-px bg-border" />;
}

/** A card with a divider between its children. */
export function ListCard({children}: {children: ReactNode}): ReactElement {
  return (
    <Card>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
    </Card>
  );
}
