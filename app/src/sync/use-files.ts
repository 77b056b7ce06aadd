// Not in the folder's index, so that only the screens that move files load this.
import {
  fileTooLarge,
  type FileAnswer,
  type RouteInput,
  type RouteName,
  type RouteOutput,
  type Routes,
} from '@sbm/contract';
import { useMemo } from 'react';
import { newId } from '@/device';
import type { LocalFile, UploadOptions } from '@/device/file-types';
import { files } from '@/device/files';
import { asUpload, SyncError, type Transport } from './api';
import type { Call } from './call';
import { routeOf } from './reads';
import { useSync } from './use-sync';

type UploadName = { [N in RouteName]: Routes[N] extends { upload: object } ? N : never }[RouteName];
type DownloadName = { [N in RouteName]: RouteOutput<N> extends FileAnswer ? N : never }[RouteName];

/** Like `call`, each rejects with a `SyncError`. */
export interface Files {
  /** Give the same `key`, or `id` in the input, to repeat an upload that got no answer. */
  upload: <Name extends UploadName>(
    name: Name,
    input: RouteInput<Name>,
    file: LocalFile,
    options?: UploadOptions & { key?: string },
  ) => Promise<RouteOutput<Name>>;
  /** Fetches a temporary copy, to show or play. */
  download: <Name extends DownloadName>(name: Name, input: RouteInput<Name>) => Promise<LocalFile>;
  /** Fetches it for the user: into the share sheet on a phone, as a download in a browser. */
  save: <Name extends DownloadName>(name: Name, input: RouteInput<Name>) => Promise<void>;
}

const intoFile: Transport = async ({ url, method, headers }) => {
  const response = await fetch(url, { method, headers });
  const name = /filename="(.+)"/.exec(response.headers.get('content-disposition') ?? '')?.[1];
  const body: unknown = await (response.ok
    ? files.keep(response, name ?? 'file')
    : response.json());
  return { status: response.status, body };
};

function createFiles(call: Call): Files {
  const download: Files['download'] = (name, input) =>
    call(name, input, { transport: intoFile }) as Promise<unknown> as Promise<LocalFile>;

  return {
    download,
    save: async (name, input) => files.save(await download(name, input)),
    async upload(name, input, file, { key = newId(), ...options } = {}) {
      const { maxBytes = Infinity } = routeOf(name).upload ?? {};
      if ((file.size ?? 0) > maxBytes) {
        const message = fileTooLarge(maxBytes);
        throw new SyncError({ status: 413, code: 'too_large', field: 'file', message });
      }
      return call(name, input, { key, transport: asUpload(files.post, file, options) });
    },
  };
}

/** For the routes that take an `upload`, or answer with a `fileAnswer`. */
export function useFiles(): Files {
  const { call } = useSync();
  return useMemo(() => createFiles(call), [call]);
}
