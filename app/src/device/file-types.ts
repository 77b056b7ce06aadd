/** A file on this device, as Expo's pickers describe one. */
export interface LocalFile {
  /** `file:` on a phone, and `blob:` or `data:` in a browser. */
  uri: string;
  name: string;
  mimeType?: string;
  size?: number;
}

export interface UploadOptions {
  /** Hears the part that has left the device, from 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

export interface DeviceFiles {
  /** Posts it as the part `file` of a multipart form. Any status resolves. */
  post: (
    file: LocalFile,
    request: UploadOptions & { url: string; headers: Record<string, string> },
  ) => Promise<{ status: number; body: string }>;
  /** Holds an answer's body as a temporary file. */
  keep(response: Response, name: string): Promise<LocalFile>;
  /** Hands it to the user: the share sheet on a phone, a download in a browser. */
  save(file: LocalFile): Promise<void>;
}

export interface LocalPicture {
  uri: string;
  width: number;
  height: number;
}

/** Holds the pictures that a member chose, also while the app is closed. */
export interface PictureShelf {
  put(id: string, uri: string): Promise<void>;
  /** Where it is now, which may differ each time the app starts. */
  find(id: string): Promise<string | undefined>;
  remove(id: string): Promise<void>;
  /** Erases the copies of the server's files that were made to show, play or share them. */
  forgetShown(): Promise<void>;
}
