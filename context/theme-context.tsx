import { StatusBar } from 'expo-status-bar';
import { colorScheme, vars } from 'nativewind';
import { createContext, use, useEffect, type ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';

import { palettes } from '@/theme/palette';

type Scheme = keyof typeof palettes;

const SchemeContext = createContext<Scheme>('light');

export function ThemeRoot({ choice, children }: { choice: Scheme | 'system'; children: ReactNode }) {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = choice === 'system' ? system : choice;
  // Keyboards and the system's pickers follow this.
  useEffect(() => colorScheme.set(choice), [choice]);
  return (
    <SchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <View className="flex-1" style={vars(palettes[scheme])}>
        <View className="flex-1 overflow-hidden bg-background">{children}</View>
      </View>
    </SchemeContext>
  );
}

export const useScheme = () => use(SchemeContext);

/** For what cannot take a class name, such as drawings. */
export const usePalette = () => palettes[useScheme()];
