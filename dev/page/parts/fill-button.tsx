import { Check } from 'lucide-react';
import type { ReactNode } from 'react';
import { usePost } from '../data.ts';
import { Problem } from './panel.tsx';

interface Props {
  path: string;
  /** Left out while there is no business to fill. */
  businessId?: string;
  isDone?: boolean;
  label: string;
  doneLabel: string;
}

/** Adds something to a business, and then says that it is there. */
export function FillButton({ path, businessId, isDone, label, doneLabel }: Props): ReactNode {
  const { send, isBusy, problem } = usePost(path);
  const canPress = !!businessId && !isBusy && !isDone;
  return (
    <>
      <button
        className={isDone ? 'button done' : 'button'}
        aria-disabled={!canPress}
        aria-live="polite"
        onClick={() => void (canPress && send({ businessId }))}
      >
        {isDone && <Check size={20} />}
        {isDone ? doneLabel : isBusy ? 'Adding…' : label}
      </button>
      <Problem>{problem}</Problem>
    </>
  );
}
