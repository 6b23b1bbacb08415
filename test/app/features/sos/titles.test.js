import { alertText } from '../../../../functions/shared/sosTexts.js';

const NOW = Date.UTC(2027, 0, 8, 20, 14);
// This link is so long that the name has to be shortened.
const link = `https://europe-west1-maigadi-home-security-ng-4f2a1.cloudfunctions.net/s/${'k'.repeat(32)}`;
const fix = { lat: 12.0022, lng: 13.592, accuracyM: 20, at: NOW };

test.each(['Dr.', 'Otunba', 'Elder', 'Hon.', 'Bishop', 'Chief (Mrs.)'])(
    'a shortened SOS text does not take “%s” for the first name',
    (title) => {
        const sos = { name: `${title} Oluwafunmilayo Adeyemi`, phone: '+2348031234567', link, fix, startedAt: NOW };
        expect(alertText(sos, NOW)).toContain(`${title} Oluwafunmilayo `);
    },
);
