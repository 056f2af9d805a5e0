/** A browser has no widgets, background task or crash service. */
export function startPhone(): void {}
