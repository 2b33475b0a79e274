import type { Hemisphere } from '@/types/moon';

export const LATITUDE_LIMIT_DEG = 90;

export function hemisphereAt(latitudeDeg: number): Hemisphere {
    return latitudeDeg < 0 ? 'Southern' : 'Northern';
}
