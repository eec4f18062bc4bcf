import {clsx} from 'clsx';
import Check from 'lucide-react-native/icons/check';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Icon} from './Icon';
import {ListRow} from './ListRow';

type MarkProps = {
  isChecked: boolean;
  role: 'checkbox' | 'radio';
  tone?: 'accent' | 'success';
};

export function CheckMark({
  isChecked,
  role,
  tone = 'accent',
}: MarkProps): ReactElement {
  const checkedClasses =
    tone === 'success'
      ? 'border-success bg-success'
      : 'border-accent bg-accent';
  return (
    <View
      className={clsx(
        'h-7 w-7 items-center justify-center border-2',
        role === 'radio' ? 'rounded-full' : 'rounded-lg',
        isChecked ? checkedClasses : 'border-outline bg-transparent',
      )}>
      {isChecked && (
        <Icon icon={Check} color="on-accent" size={18} strokeWidth={3} />
      )}
    </View>
  );
}

type Props = Omit<MarkProps, 'tone'> & {
  title: string;
  subtitle?: string;
  badge?: ReactElement;
  onPress: () => void;
};

export function ChoiceRow({role, isChecked, ...rowProps}: Props): ReactElement {
  return (
    <ListRow
      role={role}
      aria-checked={isChecked}
      leading={<CheckMark role={role} isChecked={isChecked} />}
      trailing={<View />}
      {...rowProps}
    />
  );
}
