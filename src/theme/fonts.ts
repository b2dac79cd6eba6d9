import { Nunito_600SemiBold } from '@expo-google-fonts/nunito/600SemiBold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import { Nunito_900Black } from '@expo-google-fonts/nunito/900Black';
import Ionicons from '@expo/vector-icons/Ionicons';

import { fontFamily } from './tokens';

export const fontSources = {
  [fontFamily.semiBold]: Nunito_600SemiBold,
  [fontFamily.extraBold]: Nunito_800ExtraBold,
  [fontFamily.black]: Nunito_900Black,
  ...Ionicons.font,
};
