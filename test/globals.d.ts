/** Moves the device to an IANA time zone. Every test starts in UTC. */
declare function setTimeZone(zone: string): void;
