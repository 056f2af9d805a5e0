// What only a browser's page has: see the web twin.

export function usePageTitle(_title: string): void {}

export function useAskBeforeUnload(_unsaved: boolean): void {}

export function undoBrowserBack(): void {}
