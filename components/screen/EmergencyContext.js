import { createContext } from 'react';

/** What every signed-in screen carries: `{ banner, onSos }`. The layout fills it, as screens know no features. */
export const EmergencyContext = createContext({ banner: null, onSos: null });
