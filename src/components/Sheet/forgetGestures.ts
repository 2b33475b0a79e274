/** A phone frees a gesture whole when its view goes. */
export function forgetGestures(): void {}
