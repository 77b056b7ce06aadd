import { CircleAlert, type LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';

interface Props {
  icon: LucideIcon;
  title: string;
  children: ReactNode;
}

export function Panel({ icon: Icon, title, children }: Props): ReactNode {
  return (
    <section className="panel" aria-label={title}>
      <h2>
        <Icon size={20} /> {title}
      </h2>
      {children}
    </section>
  );
}

export function Problem({ id, children }: { id?: string; children?: string }): ReactNode {
  if (!children) return null;
  return (
    <p id={id} className="problem" role="alert">
      <CircleAlert size={16} /> {children}
    </p>
  );
}
