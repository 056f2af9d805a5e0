import type { ReactElement } from 'react';
import { create } from 'zustand';

const useOverlay = create<{ element: ReactElement | null }>(() => ({ element: null }));

/** Shows a sheet over whatever is on screen; `render` gets the function that takes it away. */
export function showOverlay(render: (close: () => void) => ReactElement): void {
  useOverlay.setState({ element: render(() => useOverlay.setState({ element: null })) });
}

export function OverlayHost(): ReactElement | null {
  return useOverlay((state) => state.element);
}
