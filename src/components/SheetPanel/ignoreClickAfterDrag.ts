/** On a phone a gesture cancels the press under it, so there is no click to ignore. */
export function ignoreClickAfterDrag(): void {}
