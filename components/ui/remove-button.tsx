import type { ReactElement } from 'react';
import { IconButton } from './icon-button';

/** Ends a row of fields that the user may repeat. */
export function RemoveButton(props: { label: string; onPress: () => void }): ReactElement {
  return (
    <IconButton icon="trash-outline" variant="plain" tone="muted" className="-mx-1.5 mt-0.5" {...props} />
  );
}
