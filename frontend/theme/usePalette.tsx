import { createContext, type ReactNode, use } from 'react';
import { useColorScheme } from 'react-native';
import { dark, light } from './palettes';

export const PaletteContext = createContext(dark);

export function SystemPalette({ children }: { children: ReactNode }) {
  return <PaletteContext value={useColorScheme() === 'light' ? light : dark}>{children}</PaletteContext>;
}

export const usePalette = () => use(PaletteContext);
