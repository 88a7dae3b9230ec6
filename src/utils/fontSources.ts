import Ionicons from '@expo/vector-icons/Ionicons';
import bold from '../../assets/fonts/Figtree-Bold.ttf';
import medium from '../../assets/fonts/Figtree-Medium.ttf';
import regular from '../../assets/fonts/Figtree-Regular.ttf';
import semibold from '../../assets/fonts/Figtree-SemiBold.ttf';
import { fonts } from './theme';

export const FONT_SOURCES = {
  ...Ionicons.font,
  [fonts.regular]: regular,
  [fonts.medium]: medium,
  [fonts.semibold]: semibold,
  [fonts.bold]: bold,
};
