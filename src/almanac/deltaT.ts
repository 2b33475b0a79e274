/**
 * ΔT in seconds: how far dynamical time runs ahead of universal time. These are Espenak and
 * Meeus's polynomials for 1900–2150, with their long-term parabola on either side.
 */
export function deltaTSeconds(year: number): number {
    if (year < 1900 || year >= 2050) {
        const centuries = (year - 1820) / 100;
        const blend = year >= 2050 && year < 2150 ? 0.5628 * (2150 - year) : 0;
        return 32 * centuries * centuries - 20 - blend;
    }
    const { origin, coefficients } = ERAS.find((era) => year < era.until) as Era;
    let seconds = 0;
    for (let power = coefficients.length - 1; power >= 0; power--) {
        seconds = seconds * (year - origin) + coefficients[power];
    }
    return seconds;
}

interface Era {
    until: number;
    origin: number;
    /** Of the years since `origin`, lowest power first. */
    coefficients: number[];
}

// prettier-ignore
const ERAS: Era[] = [
    { until: 1920, origin: 1900, coefficients: [-2.79, 1.494119, -0.0598939, 0.0061966, -0.000197] },
    { until: 1941, origin: 1920, coefficients: [21.2, 0.84493, -0.0761, 0.0020936] },
    { until: 1961, origin: 1950, coefficients: [29.07, 0.407, -1 / 233, 1 / 2547] },
    { until: 1986, origin: 1975, coefficients: [45.45, 1.067, -1 / 260, -1 / 718] },
    { until: 2005, origin: 2000, coefficients: [63.86, 0.3345, -0.060374, 0.0017275, 0.000651814, 0.00002373599] },
    { until: 2050, origin: 2000, coefficients: [62.92, 0.32217, 0.005589] },
];
