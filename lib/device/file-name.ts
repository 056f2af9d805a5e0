const MAX_STEM_LENGTH = 100;

/** File names carry people's names, which may hold what a path or a file URI would misread. */
export function safeFileName(name: string): string {
  const [, stem = '', extension = ''] = /^([^]*?)(\.[a-z]{2,4})?$/i.exec(name) ?? [];
  const plain = stem
    .normalize('NFC')
    .replace(/[^\w\u00c0-\u00ff-]+/g, ' ')
    .trim();
  return (plain.slice(0, MAX_STEM_LENGTH) || '_') + extension;
}
