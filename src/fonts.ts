import Ionicons from '@expo/vector-icons/Ionicons';

// JetBrains Mono with its ligatures taken out. They would redraw `--` and `->` in commands and
// logs, and Android offers no style that turns them off.
import strong from '../assets/fonts/JetBrainsMono-Bold.ttf';
import regular from '../assets/fonts/JetBrainsMono-Regular.ttf';
import { fontFamilies } from './theme';

export const fontAssets = {
  [fontFamilies.regular]: regular,
  [fontFamilies.strong]: strong,
  ...Ionicons.font,
};
