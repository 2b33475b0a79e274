export interface Settings {
    /** A whole number from −90 to 90. */
    latitudeDeg: number;
    /** A whole number from 0 to 10, or null before the first finished quiz. */
    quizBest: number | null;
    schemaVersion: 1;
}
