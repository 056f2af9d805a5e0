import type { LocalFile } from './local-file';
import { keepBlob } from './private-files.web';

let count = 0;

export function browserFile(blob: Blob): LocalFile {
  count += 1;
  return {
    uri: keepBlob(`picked-${count}`, blob),
    size: blob.size,
    readBytes: async () => new Uint8Array(await blob.arrayBuffer()),
    formPart: (name, type) => new File([blob], name, { type }),
  };
}
