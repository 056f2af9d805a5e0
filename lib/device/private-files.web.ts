import type { FileContent } from './local-file';

// Receipts live only in the tab's memory, so the oldest ones are let go.
const MAX_KEPT = 24;

const addresses = new Map<string, string>();

export function keptFile(name: string): string | undefined {
  const address = addresses.get(name);
  if (address) {
    addresses.delete(name);
    addresses.set(name, address);
  }
  return address;
}

export function keepBlob(name: string, blob: Blob): string {
  const address = keptFile(name) ?? URL.createObjectURL(blob);
  addresses.set(name, address);
  for (const [oldName, oldAddress] of [...addresses].slice(0, -MAX_KEPT)) {
    URL.revokeObjectURL(oldAddress);
    addresses.delete(oldName);
  }
  return address;
}

export function keepFile(name: string, { bytes, mimeType }: FileContent): string {
  return keepBlob(name, new Blob([bytes], { type: mimeType }));
}

export function clearPrivateFiles(): void {
  addresses.forEach((address) => URL.revokeObjectURL(address));
  addresses.clear();
}
