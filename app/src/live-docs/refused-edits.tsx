import { shorten, type DocOp } from '@sbm/contract';
import type { ReactNode } from 'react';
import { useOutbox, useSync } from '@/sync';
import { Button, messageOf, Notice, useAttempt, useCopy } from '@/ui';

/** The last wording of each block. */
function wordsIn(ops: DocOp[]): string {
  const texts = new Map<string, string>();
  for (const op of ops) {
    if (op.op === 'add') texts.set(op.block.id, op.block.text);
    if (op.op === 'edit') texts.set(op.base.id, op.text);
  }
  return [...texts.values()].filter(Boolean).join('\n');
}

/** Typing is many small writes, so each doc has one banner for all that the server refused. */
export function RefusedEdits(): ReactNode {
  const { retryWrite, discardWrite } = useSync();
  const attempt = useAttempt();
  const copy = useCopy();
  const refused = useOutbox().flatMap((write) =>
    write.route === 'editLiveDoc' && write.refusal ? write : [],
  );

  return [...new Set(refused.map(({ input }) => input.jobId))].map((jobId) => {
    const writes = refused.filter(({ input }) => input.jobId === jobId);
    const words = wordsIn(writes.flatMap(({ input }) => input.ops));
    const reason = messageOf(writes[0]?.refusal);
    const forAll = (act: (id: string) => Promise<void>) => () =>
      attempt(Promise.all(writes.map(({ id }) => act(id))));
    return (
      <Notice
        key={jobId}
        banner
        tone="danger"
        title="Your change to a live doc was not saved"
        message={words ? `${reason} You wrote: “${shorten(words, 160)}”` : reason}
      >
        {!!words && (
          <Button compact variant="quiet" label="Copy" onPress={() => copy('Text', words)} />
        )}
        <Button compact variant="quiet" label="Discard" onPress={forAll(discardWrite)} />
        <Button compact variant="quiet" label="Retry" onPress={forAll(retryWrite)} />
      </Notice>
    );
  });
}
