import {ArrowLeftRight, EyeOff, LockKeyhole} from 'lucide-react';
import type {ReactElement} from 'react';
import {FactList} from '../components/FactList';
import type {Fact} from '../components/FactList';

const FACTS: Fact[] = [
  {
    icon: ArrowLeftRight,
    title: 'What syncs',
    text: 'Sites with a problem, your credit freezes and which fixes are done.',
  },
  {
    icon: EyeOff,
    title: 'What never does',
    text: 'Your passwords and usernames stay on this computer.',
  },
  {
    icon: LockKeyhole,
    title: 'Encrypted end to end',
    text: 'Only your two devices have the key. We can’t read any of it.',
  },
];

export function SyncFacts(): ReactElement {
  return <FactList facts={FACTS} />;
}
