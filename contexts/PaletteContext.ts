import { createContext, useContext } from 'react';
import { PALETTES, type Palette } from '../constants/theme';

export const PaletteContext = createContext<Palette>(PALETTES.light);

export function usePalette(): Palette {
    return useContext(PaletteContext);
}
