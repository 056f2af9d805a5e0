import { useEffect, type ReactElement } from 'react';
import { create } from 'zustand';
import { usePathname } from '@/lib/navigation';

const useOverlay = create<{ element: ReactElement | null }>(() => ({ element: null }));
const close = (): void => useOverlay.setState({ element: null });

/** Shows a sheet over whatever is on screen; `render` gets the function that takes it away. */
export function showOverlay(render: (close: () => void) => ReactElement): void {
  useOverlay.setState({ element: render(close) });
}

export function OverlayHost(): ReactElement | null {
  // A question belongs to the screen that asked it, which the browser's Back may take away.
  const screen = usePathname();
  useEffect(() => close, [screen]);
  return useOverlay((state) => state.element);
}
