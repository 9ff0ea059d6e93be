import {createContext, use} from 'react';
import {PALETTES} from '../Theme';

export const PaletteContext = createContext(PALETTES.dark);

export const usePalette = () => use(PaletteContext);

// Picks the current half of what themedStyles built.
export const useStyles = (themed) => themed[usePalette().scheme];
