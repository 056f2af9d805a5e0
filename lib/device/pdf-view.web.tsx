import { t } from '@shared/i18n';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import type { PDFDocumentProxy } from 'unpdf/pdfjs';
import type { PdfViewProps } from './viewer-props';

// Twice the shown width stays sharp on dense screens; the cap keeps a canvas within what Safari allows.
const DENSITY = 2;
const MAX_PAGE_PIXELS = 1_600;
const MAX_PAGE_RATIO = 6;
const A4_RATIO = 210 / 297;

interface PdfPageProps {
  pdf: PDFDocumentProxy;
  number: number;
  zoom: number;
}

/** Holds pixels only while it is near the screen, so a long document costs as much as a short one. */
function PdfPage({ pdf, number, zoom }: PdfPageProps): ReactElement {
  const frame = useRef<HTMLDivElement>(null);
  const [ratio, setRatio] = useState(A4_RATIO);

  useEffect(() => {
    const element = frame.current;
    if (!element) return;
    let visible = false;

    const draw = async (): Promise<void> => {
      const page = await pdf.getPage(number);
      const { width, height } = page.getViewport({ scale: 1 });
      const pixels = Math.min(MAX_PAGE_PIXELS, element.clientWidth * DENSITY);
      const scale = pixels / Math.max(width, height / MAX_PAGE_RATIO);
      const canvas = Object.assign(document.createElement('canvas'), {
        width: width * scale,
        height: height * scale,
      });
      Object.assign(canvas.style, { display: 'block', width: '100%' });
      setRatio(width / height);
      await page.render({ canvas, viewport: page.getViewport({ scale }) }).promise;
      if (visible) element.replaceChildren(canvas);
    };
    const observer = new IntersectionObserver(
      (entries) => {
        visible = entries.at(-1)?.isIntersecting ?? false;
        // Closing the document rejects the pages that are still being drawn.
        if (visible) draw().catch(() => element.replaceChildren());
        else element.replaceChildren();
      },
      { root: element.parentElement, rootMargin: '200%' },
    );
    observer.observe(element);
    return () => observer.disconnect();
  }, [pdf, number, zoom]);

  return (
    <div
      ref={frame}
      role="img"
      aria-label={t('receipts.viewer.page', { number, total: pdf.numPages })}
      style={{ aspectRatio: ratio, background: 'white' }}
    />
  );
}

export function PdfView({ uri, label, zoom, onLoad, onError }: PdfViewProps): ReactElement {
  const [pdf, setPdf] = useState<PDFDocumentProxy>();

  useEffect(() => {
    let closed = false;
    // pdf.js is bigger than the rest of the app, so it arrives with the first PDF.
    const opening = Promise.all([
      import('unpdf/pdfjs'),
      fetch(uri).then((response) => response.arrayBuffer()),
    ]).then(([{ getDocument }, data]) => getDocument({ data, isEvalSupported: false, useWasm: false }));
    opening
      .then((task) => task.promise)
      .then(
        (opened) => {
          if (closed) return;
          setPdf(opened);
          onLoad(opened.numPages);
        },
        (error: Error) => closed || onError(error.name === 'PasswordException' ? 'password' : 'unreadable'),
      );
    return () => {
      closed = true;
      opening.then((task) => task.destroy()).catch(() => {});
    };
  }, [uri, onLoad, onError]);

  return (
    <div
      role="group"
      aria-label={label}
      tabIndex={0}
      style={{
        position: 'absolute',
        inset: 0,
        overflow: 'auto',
        display: 'grid',
        gridTemplateColumns: `${zoom * 100}%`,
        gridAutoRows: 'max-content',
        gap: 8,
      }}
    >
      {pdf &&
        Array.from({ length: pdf.numPages }, (_, index) => (
          <PdfPage key={index} pdf={pdf} number={index + 1} zoom={zoom} />
        ))}
    </div>
  );
}
