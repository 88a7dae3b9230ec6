import { use } from 'react';
import { ThemeContext } from '../context/ThemeContext';
import type { Theme } from '../utils/theme';

export function useTheme(): Theme {
  return use(ThemeContext);
}
