// A phone needs none of these: a press there belongs to the view it began on, and a gesture cancels it.
export function ignoreStrayClicks(): void {}

export function cancelPress(): void {}

export function noteUnscrollableTouch(): void {}
