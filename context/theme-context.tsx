import { StatusBar } from 'expo-status-bar';
import { colorScheme, vars } from 'nativewind';
import { createContext, use, useEffect, type ReactNode } from 'react';
import { useColorScheme, useWindowDimensions, View } from 'react-native';

import { palettes } from '@/theme/palette';
import { getScaledWidths } from '@/theme/scaled-widths';

type Scheme = keyof typeof palettes;

const SchemeContext = createContext<Scheme>('light');
const FontScaleContext = createContext(1);

interface ThemeRootProps {
  choice: Scheme | 'system';
  fontScaleOverride?: number;
  children: ReactNode;
}

export function ThemeRoot({ choice, fontScaleOverride, children }: ThemeRootProps) {
  const systemFontScale = useWindowDimensions().fontScale;
  const fontScale = fontScaleOverride ?? systemFontScale;
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = choice === 'system' ? system : choice;
  // Keyboards and the system's pickers follow this.
  useEffect(() => colorScheme.set(choice), [choice]);
  return (
    <SchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <View className="flex-1" style={vars({ ...palettes[scheme], ...getScaledWidths(fontScale) })}>
        <View className="flex-1 overflow-hidden bg-background">
          <FontScaleContext value={fontScale}>{children}</FontScaleContext>
        </View>
      </View>
    </SchemeContext>
  );
}

export const useScheme = () => use(SchemeContext);

/** For what cannot take a class name, such as drawings. */
export const usePalette = () => palettes[useScheme()];

/** The user's text size as a factor; 1 is the default size. */
export const useFontScale = () => use(FontScaleContext);
