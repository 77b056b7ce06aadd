import { useEffect, useState, type ReactNode } from 'react';
import { Provider } from 'react-redux';
import { apiUrl, locks, network, newId, onFrontChange, secrets, storage } from '@/device';
import { files } from '@/device/files';
import { pictureShelf } from '@/device/picture-shelf';
import { createSync } from './create-sync';
import { SyncContext } from './use-sync';

/** Stands at the root, and its client lasts as long as it does. */
export function SyncProvider({ children }: { children: ReactNode }): ReactNode {
  const [sync, setSync] = useState<ReturnType<typeof createSync>>();

  useEffect(() => {
    const client = createSync({
      apiUrl: apiUrl(),
      storage,
      secrets,
      newId,
      locks,
      network,
      pictureShelf,
      WebSocket,
      postFile: files.post,
      fetch: (input, init) => fetch(input, init),
    });
    void client.start();
    // eslint-disable-next-line react-hooks/set-state-in-effect -- A stopped client cannot restart.
    setSync(client);
    const unsubscribe = onFrontChange((isInFront) =>
      isInFront ? client.wake() : void client.save(),
    );
    return () => {
      unsubscribe();
      client.stop();
    };
  }, []);

  return (
    sync && (
      <SyncContext value={sync}>
        <Provider store={sync.store}>{children}</Provider>
      </SyncContext>
    )
  );
}
