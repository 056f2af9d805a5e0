import type { ReactElement } from 'react';

/** Unlike a zero-width space, this is not copied with the text around it. */
export const BreakPoint = (): ReactElement => <wbr />;
