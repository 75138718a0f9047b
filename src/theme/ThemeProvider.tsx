import { vars } from 'nativewind';
import { createContext, type ReactNode, useContext } from 'react';
import { View } from 'react-native';
import {
  type Palette,
  PALETTES,
  THEME_NAMES,
  type ThemeName,
} from './palettes';

export interface Theme {
  name: ThemeName;
  /** For props that take a colour value. Everything else uses classes such as `bg-card`. */
  colors: Palette;
  /** Cards and keys match the background, so they need a border. */
  hasOutlines: boolean;
  /** That border as classes; empty without outlines. */
  outlineClass: string;
  variables: ReturnType<typeof vars>;
}

function createTheme(name: ThemeName): Theme {
  const colors = PALETTES[name];
  const variables = Object.entries(colors).map(([token, color]) => [
    `--color-${token}`,
    color,
  ]);
  const hasOutlines = name === 'highVisibility';
  return {
    name,
    colors,
    hasOutlines,
    outlineClass: hasOutlines ? 'border border-border' : '',
    variables: vars(Object.fromEntries(variables)),
  };
}

const THEMES = Object.fromEntries(
  THEME_NAMES.map(name => [name, createTheme(name)]),
) as Record<ThemeName, Theme>;

const ThemeContext = createContext(THEMES.signature);

interface ThemeProviderProps {
  name: ThemeName;
  className?: string;
  children: ReactNode;
}

export function ThemeProvider({
  name,
  className,
  children,
}: ThemeProviderProps) {
  const theme = THEMES[name];
  return (
    <ThemeContext value={theme}>
      <View style={theme.variables} className={className}>
        {children}
      </View>
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
