import { useLayoutEffect, useRef, type MouseEvent, type ReactElement } from 'react';
import { DOUBLE_TAP_ZOOM, type ZoomViewProps } from './viewer-props';

/** The content grows inside a scrolling frame; pinching is the browser's own. */
export function ZoomView({ zoom, onZoom, children }: ZoomViewProps): ReactElement {
  const frame = useRef<HTMLDivElement>(null);
  // The share of the content's width and height that stays in the middle when the zoom changes.
  const centre = useRef({ x: 0.5, y: 0.5 });

  useLayoutEffect(() => {
    const element = frame.current;
    element?.scrollTo(
      centre.current.x * element.scrollWidth - element.clientWidth / 2,
      centre.current.y * element.scrollHeight - element.clientHeight / 2,
    );
  }, [zoom]);

  const toggle = ({ currentTarget, clientX, clientY }: MouseEvent): void => {
    const box = currentTarget.getBoundingClientRect();
    centre.current = { x: (clientX - box.left) / box.width, y: (clientY - box.top) / box.height };
    onZoom(zoom > 1 ? 1 : DOUBLE_TAP_ZOOM);
  };

  return (
    <div
      ref={frame}
      tabIndex={0}
      style={{ position: 'absolute', inset: 0, overflow: 'auto' }}
      onScroll={({ currentTarget: element }) => {
        centre.current = {
          x: (element.scrollLeft + element.clientWidth / 2) / element.scrollWidth,
          y: (element.scrollTop + element.clientHeight / 2) / element.scrollHeight,
        };
      }}
    >
      <div
        onDoubleClick={toggle}
        style={{ display: 'flex', width: `${zoom * 100}%`, height: `${zoom * 100}%` }}
      >
        {children}
      </div>
    </div>
  );
}
