export const RADIANS_PER_DEGREE = Math.PI / 180;

/** The remainder that is never negative, so that dates before an epoch work. */
export function mod(value: number, divisor: number): number {
    const remainder = value % divisor;
    // Adding zero turns −0 into 0.
    return remainder < 0 ? remainder + divisor : remainder + 0;
}

export function clamp(value: number, min: number, max: number): number {
    return value < min ? min : value > max ? max : value;
}

export function cosDeg(angleDeg: number): number {
    return Math.cos(angleDeg * RADIANS_PER_DEGREE);
}
