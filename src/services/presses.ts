// A phone needs neither: a press there belongs to the view it began on, and a gesture cancels it.
export function ignoreStrayClicks(): void {}

export function cancelPress(): void {}
