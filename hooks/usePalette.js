import { createContext, useContext } from 'react';

import { PALETTES } from '../constants/theme.js';

export const PaletteContext = createContext(PALETTES.dark);

export const usePalette = () => useContext(PaletteContext);
