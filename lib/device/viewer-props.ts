import type { ReactNode } from 'react';

export const MAX_ZOOM = 4;
export const DOUBLE_TAP_ZOOM = 2.5;

export interface ZoomViewProps {
  /** 1 shows the whole content. */
  zoom: number;
  /** A pinch or a double tap chose another zoom. */
  onZoom: (zoom: number) => void;
  children: ReactNode;
}

export interface PdfViewProps {
  uri: string;
  label: string;
  /** 1 fits the pages' width. */
  zoom: number;
  /** Both callbacks must keep their identity between renders. */
  onLoad: (pageCount: number) => void;
  onError: (cause: 'password' | 'unreadable') => void;
}
