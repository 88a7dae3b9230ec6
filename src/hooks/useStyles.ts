import type { Theme } from '../utils/theme';
import { useTheme } from './useTheme';

/** Returns the current theme's sheet from `createStyles`, a result of `defineStyles`. */
export function useStyles<Styles>(createStyles: (theme: Theme) => Styles): Styles {
  return createStyles(useTheme());
}
