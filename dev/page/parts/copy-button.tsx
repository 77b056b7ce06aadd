import { SECOND } from '@sbm/contract';
import { Check, Copy } from 'lucide-react';
import { useState, type ReactNode } from 'react';

export function CopyButton({ text, isMain }: { text: string; isMain: boolean }): ReactNode {
  const [outcome, setOutcome] = useState<'Copied' | 'Could not copy'>();

  async function copy(): Promise<void> {
    try {
      await navigator.clipboard.writeText(text);
      setOutcome('Copied');
    } catch {
      setOutcome('Could not copy');
    }
    setTimeout(() => setOutcome(undefined), 2 * SECOND);
  }

  return (
    <button
      className={isMain ? 'button main' : 'button'}
      aria-live="polite"
      onClick={() => void copy()}
    >
      {outcome === 'Copied' ? <Check size={20} /> : <Copy size={20} />}
      {outcome ?? 'Copy code'}
    </button>
  );
}
