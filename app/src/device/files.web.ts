import type { DeviceFiles } from './file-types';

export const files: DeviceFiles = {
  async post({ uri, name }, { url, headers, signal, onProgress }) {
    const form = new FormData();
    form.append('file', await (await fetch(uri, { signal })).blob(), name);
    // fetch reports an upload's progress only over HTTP/2, and not in every browser.
    const request = new XMLHttpRequest();
    request.open('POST', url);
    for (const header of Object.entries(headers)) request.setRequestHeader(...header);
    request.upload.onprogress = ({ loaded, total }) => onProgress?.(loaded / total);
    signal?.addEventListener('abort', () => request.abort());
    return new Promise((resolve, reject) => {
      request.onload = () => resolve({ status: request.status, body: request.responseText });
      request.onerror = request.onabort = () => reject(new Error('The upload did not finish.'));
      request.send(form);
    });
  },

  async keep(response, name) {
    const blob = await response.blob();
    return { uri: URL.createObjectURL(blob), name, mimeType: blob.type, size: blob.size };
  },

  save({ uri, name }) {
    Object.assign(document.createElement('a'), { href: uri, download: name }).click();
    return Promise.resolve();
  },
};
