export type SharedFile = { fileName: string; mimeType: string } & (
  { text: string } | { bytes: Uint8Array<ArrayBuffer> }
);

export interface HtmlDocument {
  /** With its `.pdf` ending. */
  fileName: string;
  html: string;
}
