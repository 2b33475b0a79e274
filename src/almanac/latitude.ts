import type { Hemisphere } from '@/types/moon';

export const LATITUDE_LIMIT_DEG = 90;

export function hemisphereAt(latitudeDeg: number): Hemisphere {
    return latitudeDeg < 0 ? 'Southern' : 'Northern';
}

export function latitudeContextAt(latitudeDeg: number): string {
    const fromEquator = Math.abs(latitudeDeg);
    if (fromEquator < 30) {
        return "Tides near the equator vary less with the moon's declination";
    }
    return fromEquator < 60
        ? 'Mid-latitude context'
        : 'High-latitude coasts may show strong daily inequality';
}
