import { useContext } from 'react';
import { ThemeContext } from '../context/ThemeContext';
import type { Theme } from '../utils/theme';

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
