import fc from 'fast-check';

export const degrees = (most) => fc.double({ min: -most, max: most, noNaN: true });

export const anyPoint = fc.record({ lat: degrees(90), lng: degrees(180) });
