/** A file on this device: a `file:` URI on a phone, a `blob:` one in a browser. */
export interface LocalFile {
  uri: string;
  size: number;
  readBytes: () => Promise<Uint8Array>;
  /** What FormData takes for this file on this platform. */
  formPart: (name: string, mimeType: string) => Blob;
}

export interface FileContent {
  bytes: Uint8Array<ArrayBuffer>;
  mimeType: string;
}

export type FileSource = 'camera' | 'gallery' | 'file';

export type Picked = LocalFile | 'cancelled' | 'denied';

export type ImageType = 'image/jpeg' | 'image/png';
