/** "51° N", "34° S" or "0°" */
export function latitudeText(latitudeDeg: number): string {
    const side = latitudeDeg > 0 ? ' N' : latitudeDeg < 0 ? ' S' : '';
    return `${Math.abs(latitudeDeg)}°${side}`;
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
