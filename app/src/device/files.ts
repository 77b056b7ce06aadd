import { File, UploadType } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { downloadsFolder } from './downloads-folder';
import type { DeviceFiles } from './file-types';
import { newId } from './new-id';

export const files: DeviceFiles = {
  post: ({ uri, mimeType }, { url, headers, signal, onProgress }) =>
    new File(uri).upload(url, {
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      // A background session waits for a signal without end, where the user needs to be told.
      sessionType: 'foreground',
      mimeType,
      headers,
      signal,
      onProgress: ({ bytesSent, totalBytes }) => onProgress?.(bytesSent / totalBytes),
    }),

  async keep(response, name) {
    const file = new File(downloadsFolder(), newId(), name);
    file.create({ intermediates: true });
    await response.body?.pipeTo(file.writableStream());
    return { uri: file.uri, name, mimeType: file.type, size: file.size };
  },

  save: ({ uri, name, mimeType }) => shareAsync(uri, { mimeType, dialogTitle: name }),
};
