// The near side's dark plains, read to a degree or two off the Clementine mosaic (NASA and USGS).
import { cosDeg } from '@/maths';

/** Latitude and longitude in degrees, in turn, clockwise around an area and the other way around a gap in it. */
export type Shore = readonly number[];

function round(latitude: number, longitude: number, radiusDeg: number): Shore {
    const across = radiusDeg / cosDeg(latitude);
    return [0, 60, 120, 180, 240, 300].flatMap((bearing) => [
        latitude + Math.abs(radiusDeg) * cosDeg(bearing),
        longitude + across * cosDeg(bearing - 90),
    ]);
}

/** The pale splash around a young crater. */
function rays(latitude: number, longitude: number, radiusDeg: number): Shore {
    return round(latitude, longitude, -radiusDeg);
}

// prettier-ignore
export const SEAS: readonly Shore[] = [
    // Procellarum, with Imbrium to its north-east and Nubium to its south-east
    [55, -73, 51, -60, 49, -50, 42, -46, 36, -43, 41, -36, 47, -37, 48, -30, 46, -26, 50, -20, 49, -8,
     46, 0, 38, 3, 31, 5, 26, 3, 22, -2, 17, -7, 14, -9, 13, -3, 16, 1, 16, 7, 11, 10, 8, 4, 5, 0,
     3, 4, -1, 2, -1, -5, -5, -10, -11, -8, -16, -6, -22, -8, -28, -7, -31, -15, -29, -22, -35, -26,
     -34, -32, -28, -30, -25, -32, -30, -37, -29, -44, -22, -46, -18, -41, -15, -38, -11, -42,
     -13, -49, -12, -56, -5, -61, 3, -65, 10, -68, 17, -76, 28, -81, 38, -79, 47, -76],
    // Serenitatis, Tranquillitatis, Fecunditatis and Nectaris
    [38, 13, 37, 21, 35, 27, 29, 31, 22, 31, 19, 32, 21, 38, 16, 42, 11, 45, 7, 47, 5, 54, 2, 60,
     -4, 61, -9, 58, -17, 58, -22, 54, -17, 49, -11, 46, -6, 42, 1, 42, 2, 38, -1, 32, -6, 30,
     -11, 32, -11, 38, -16, 40, -21, 37, -20, 31, -14, 29, -10, 27, -7, 24, -1, 23, 2, 18, 9, 18,
     14, 18, 17, 15, 20, 9, 27, 7, 33, 9],
    // Crisium
    [23, 56, 24, 63, 19, 67, 15, 69, 11, 64, 9, 58, 12, 52, 18, 50],
    // Frigoris
    [52, -55, 57, -43, 61, -28, 62, -10, 60, 6, 59, 24, 56, 38, 51, 33, 52, 18, 53, 4, 56, -4,
     56, -16, 55, -29, 53, -39, 49, -45],
    // Somniorum, Marginis and Smythii; the craters Grimaldi and Plato
    [39, 28, 40, 37, 35, 39, 33, 32],
    round(13, 84, 5),
    round(-2, 85, 5),
    round(-5, -68, 3),
    round(51.5, -9, 1.8),
    // Copernicus, Kepler and Aristarchus
    rays(10, -20, 3.2),
    rays(8, -38, 2.2),
    rays(24, -47, 1.8),
];

/** Where the seas are darkest. */
// prettier-ignore
export const DEEPS: readonly Shore[] = [
    // Procellarum and Cognitum
    [40, -70, 40, -54, 30, -52, 20, -53, 19, -44, 8, -45, 1, -41, -1, -33, -5, -25, -8, -19, -14, -21,
     -14, -30, -10, -36, -8, -44, -9, -54, -2, -59, 7, -63, 15, -70, 28, -73],
    // Imbrium
    [45, -26, 46, -16, 41, -10, 34, -8, 28, -13, 22, -9, 20, -16, 22, -26, 23, -36, 32, -38, 39, -33],
    // Serenitatis
    [35, 14, 33, 24, 26, 28, 20, 26, 19, 17, 23, 10, 30, 10],
    // Tranquillitatis and Fecunditatis
    [18, 24, 18, 30, 17, 38, 11, 42, 6, 43, 3, 50, 0, 57, -7, 55, -9, 49, -3, 46, 3, 43, 4, 36, 2, 29,
     1, 23, 6, 20, 13, 20],
    // Crisium, Nubium, Humorum, Vaporum and Aestuum
    round(16, 59, 6.5),
    round(-22, -15, 6.5),
    round(-24, -39, 5),
    round(13, 4, 3.5),
    round(8, -8, 4),
];

/** The whole face, so that Tycho's and Stevinus's rays can be paler than the rest. */
export const HIGHLANDS: readonly Shore[] = [
    Array.from({ length: 36 }, (_, step) => {
        const bearing = 10 * step;
        return bearing < 180 ? [90 - bearing, 90] : [bearing - 270, -90];
    }).flat(),
    rays(-43, -11, 6),
    rays(-32, 54, 6),
    rays(10, -20, 5),
];
