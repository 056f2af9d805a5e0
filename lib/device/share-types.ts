import type { FileContent } from './local-file';

export interface SharedFile extends FileContent {
  fileName: string;
}

export interface HtmlDocument {
  /** With its `.pdf` ending. */
  fileName: string;
  html: string;
}
