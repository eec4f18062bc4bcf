import type {LucideIcon} from 'lucide-react';
import type {ReactElement} from 'react';
import {IconTile} from './IconTile';

export type Fact = {icon: LucideIcon; title: string; text: string};

export function FactList({facts}: {facts: Fact[]}): ReactElement {
  return (
    <ul className="card grid gap-5 p-5 lg:grid-cols-3">
      {facts.map(({icon: Icon, title, text}) => (
        <li key={title} className="flex gap-3">
          <IconTile tone="accent">
            <Icon />
          </IconTile>
          <div>
            <p className="text-[15px] font-semibold">{title}</p>
            <p className="text-secondary text-muted">{text}</p>
          </div>
        </li>
      ))}
    </ul>
  );
}
