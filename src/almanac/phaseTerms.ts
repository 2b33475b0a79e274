// The coefficients of Meeus, Astronomical Algorithms, chapter 49. Amplitudes are in days.

/** amplitude · E^eccentricityPower · sin(sun·M + moon·M′ + latitude·F + node·Ω) */
export interface PeriodicTerm {
    amplitude: number;
    eccentricityPower: number;
    sun: number;
    moon: number;
    latitude: number;
    node: number;
}

// prettier-ignore
const PERIODIC_TABLE: number[][] = [
    // M  M′  F  Ω  E       new      full  quarters
    [  0,  1,  0, 0, 0, -0.40720, -0.40614, -0.62801],
    [  1,  0,  0, 0, 1,  0.17241,  0.17302,  0.17172],
    [  0,  2,  0, 0, 0,  0.01608,  0.01614,  0.00862],
    [  0,  0,  2, 0, 0,  0.01039,  0.01043,  0.00804],
    [ -1,  1,  0, 0, 1,  0.00739,  0.00734,  0.00454],
    [  1,  1,  0, 0, 1, -0.00514, -0.00515, -0.01183],
    [  2,  0,  0, 0, 2,  0.00208,  0.00209,  0.00204],
    [  0,  1, -2, 0, 0, -0.00111, -0.00111, -0.00180],
    [  0,  1,  2, 0, 0, -0.00057, -0.00057, -0.00070],
    [  1,  2,  0, 0, 1,  0.00056,  0.00056,  0.00027],
    [  0,  3,  0, 0, 0, -0.00042, -0.00042, -0.00040],
    [  1,  0,  2, 0, 1,  0.00042,  0.00042,  0.00032],
    [  1,  0, -2, 0, 1,  0.00038,  0.00038,  0.00032],
    [ -1,  2,  0, 0, 1, -0.00024, -0.00024, -0.00034],
    [  0,  0,  0, 1, 0, -0.00017, -0.00017, -0.00017],
    [  2,  1,  0, 0, 0, -0.00007, -0.00007,        0],
    [  2,  1,  0, 0, 2,        0,        0, -0.00028],
    [  0,  2, -2, 0, 0,  0.00004,  0.00004,  0.00002],
    [  3,  0,  0, 0, 0,  0.00004,  0.00004,  0.00003],
    [  1,  1, -2, 0, 0,  0.00003,  0.00003,  0.00003],
    [  0,  2,  2, 0, 0,  0.00003,  0.00003,  0.00004],
    [  1,  1,  2, 0, 0, -0.00003, -0.00003, -0.00004],
    [ -1,  1,  2, 0, 0,  0.00003,  0.00003,  0.00002],
    [ -1,  1, -2, 0, 0, -0.00002, -0.00002, -0.00005],
    [  1,  3,  0, 0, 0, -0.00002, -0.00002, -0.00002],
    [  0,  4,  0, 0, 0,  0.00002,  0.00002,        0],
    [ -2,  1,  0, 0, 0,        0,        0,  0.00004],
];

function termsInColumn(column: number): PeriodicTerm[] {
    return PERIODIC_TABLE.map(([sun, moon, latitude, node, eccentricityPower, ...amplitudes]) => ({
        amplitude: amplitudes[column],
        eccentricityPower,
        sun,
        moon,
        latitude,
        node,
    })).filter((term) => term.amplitude !== 0);
}

/** For new moon, first quarter, full moon and last quarter. The two largest terms come first. */
export const PERIODIC_TERMS: PeriodicTerm[][] = [0, 2, 1, 2].map(termsInColumn);

/** amplitude · sin(start + perLunation·k + perCenturySquared·T²), in degrees. */
interface PlanetaryTerm {
    amplitude: number;
    start: number;
    perLunation: number;
    perCenturySquared: number;
}

// prettier-ignore
export const PLANETARY_TERMS: PlanetaryTerm[] = [
    [0.000325, 299.77,  0.107408, -0.009173],
    [0.000165, 251.88,  0.016321, 0],
    [0.000164, 251.83, 26.651886, 0],
    [0.000126, 349.42, 36.412478, 0],
    [0.000110,  84.66, 18.206239, 0],
    [0.000062, 141.74, 53.303771, 0],
    [0.000060, 207.14,  2.453732, 0],
    [0.000056, 154.84,  7.306860, 0],
    [0.000047,  34.52, 27.261239, 0],
    [0.000042, 207.19,  0.121824, 0],
    [0.000040, 291.34,  1.844379, 0],
    [0.000037, 161.72, 24.198154, 0],
    [0.000035, 239.56, 25.513099, 0],
    [0.000023, 331.55,  3.592518, 0],
].map(([amplitude, start, perLunation, perCenturySquared]) => (
    { amplitude, start, perLunation, perCenturySquared }
));
