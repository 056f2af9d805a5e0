export interface TextFile {
  fileName: string;
  mimeType: string;
  text: string;
}

export interface HtmlDocument {
  /** With its `.pdf` ending. */
  fileName: string;
  html: string;
}
