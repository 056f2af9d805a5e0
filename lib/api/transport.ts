/** A file on a phone, which React Native streams from its `uri`, or a browser's Blob. */
export type UploadFile = { uri: string; name: string; type: string } | Blob;

export interface Multipart {
  fields: [name: string, value: string][];
  file: UploadFile;
}

export interface WireRequest {
  method: string;
  url: string;
  headers: Record<string, string>;
  body?: string | Multipart;
  binary?: boolean;
  signal: AbortSignal;
  /** Called whenever bytes move, with the share of the body sent while it is being sent. */
  onProgress: (sent?: number) => void;
}

export interface WireAnswer {
  status: number;
  header: (name: string) => string | null;
  body: string | ArrayBuffer;
}

/** Rejects only when no answer came. */
export type Transport = (request: WireRequest) => Promise<WireAnswer>;

function formOf({ fields, file }: Multipart): FormData {
  const form = new FormData();
  for (const [name, value] of fields) form.append(name, value);
  form.append('file', file as Blob);
  return form;
}

/** XMLHttpRequest, since `fetch` reports no progress and expo-file-system's upload cannot repeat a field. */
export const transport: Transport = ({ method, url, headers, body, binary, signal, onProgress }) =>
  new Promise((resolve, reject) => {
    const xhr = new XMLHttpRequest();
    xhr.open(method, url);
    xhr.responseType = binary ? 'arraybuffer' : 'text';
    for (const [name, value] of Object.entries(headers)) xhr.setRequestHeader(name, value);
    xhr.onprogress = () => onProgress();
    if (typeof body === 'object') xhr.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total);
    xhr.onload = () =>
      resolve({ status: xhr.status, header: (name) => xhr.getResponseHeader(name), body: xhr.response });
    xhr.onerror = xhr.onabort = xhr.ontimeout = () => reject(new Error(`No answer to ${method}`));
    signal.addEventListener('abort', () => xhr.abort());
    xhr.send(typeof body === 'object' ? formOf(body) : body);
  });
