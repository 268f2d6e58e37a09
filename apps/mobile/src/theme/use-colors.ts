import { createContext, useContext } from 'react';
import { palettes, type Colors } from './colors';

export const ColorsContext = createContext(palettes.dark);

export function useColors(): Colors {
  return useContext(ColorsContext);
}
