import { createTheme } from '@rneui/themed';
import { darkColors, lightColors } from './colors';

export const THEMES = {
  light: createTheme({ mode: 'light', lightColors }),
  dark: createTheme({ mode: 'dark', darkColors }),
};
