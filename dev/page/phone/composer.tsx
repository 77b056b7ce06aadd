import { ArrowUp } from 'lucide-react';
import { useRef, useState, type KeyboardEvent, type ReactNode } from 'react';
import { usePost } from '../data.ts';
import { Problem } from '../parts/panel.tsx';
import { AttachButton, ChosenFiles, type ChosenFile } from './files.tsx';

interface Props {
  from: string | null;
  to: string;
  openers: string[];
}

export function Composer({ from, to, openers }: Props): ReactNode {
  const { send, problem } = usePost('/texts');
  const [draft, setDraft] = useState('');
  const [files, setFiles] = useState<ChosenFile[]>([]);
  const field = useRef<HTMLTextAreaElement>(null);
  const body = draft.trim();
  const canSend = !!from && (!!body || files.length > 0);
  const attach = (added: ChosenFile[]): void => setFiles((chosen) => [...chosen, ...added]);

  function write(text: string): void {
    setDraft(text);
    field.current?.focus();
  }

  async function sendDraft(): Promise<void> {
    if (!canSend) return;
    write('');
    setFiles([]);
    const went = await send({ id: `SM${crypto.randomUUID()}`, from, to, body, files });
    if (went) return;
    attach(files);
    setDraft((typedSince) => `${body} ${typedSince}`.trim());
  }

  function sendOnEnter(event: KeyboardEvent): void {
    if (event.key !== 'Enter' || event.shiftKey || event.nativeEvent.isComposing) return;
    event.preventDefault();
    void sendDraft();
  }

  return (
    <div className="composer">
      <div className="openers" role="group" aria-label="Suggested texts">
        {openers.map((opener) => (
          <button key={opener} className="button" onClick={() => write(opener)}>
            {opener}
          </button>
        ))}
      </div>
      <Problem>{problem}</Problem>
      <ChosenFiles files={files} onChange={setFiles} />
      <div className="draft">
        <AttachButton onAdd={attach} />
        <textarea
          ref={field}
          rows={1}
          aria-label="Text message"
          placeholder="Text message"
          value={draft}
          onChange={({ target }) => setDraft(target.value)}
          onKeyDown={sendOnEnter}
        />
        <button
          className="button main"
          aria-label="Send"
          aria-disabled={!canSend}
          onClick={() => void sendDraft()}
        >
          <ArrowUp size={24} />
        </button>
      </div>
    </div>
  );
}
