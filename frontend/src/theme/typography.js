import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold';

export const fontAssets = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Poppins_600SemiBold,
};

export const fonts = Object.freeze({
  heading: 'Poppins_600SemiBold',
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semiBold: 'Inter_600SemiBold',
});

export const typography = Object.freeze({
  timer: { fontFamily: fonts.semiBold, fontSize: 52, lineHeight: 62 },
  display: { fontFamily: fonts.heading, fontSize: 32, lineHeight: 42 },
  title: { fontFamily: fonts.heading, fontSize: 24, lineHeight: 32 },
  heading: { fontFamily: fonts.heading, fontSize: 18, lineHeight: 26 },
  subheading: { fontFamily: fonts.heading, fontSize: 16, lineHeight: 24 },
  statement: { fontFamily: fonts.regular, fontSize: 20, lineHeight: 28 },
  statementStrong: { fontFamily: fonts.semiBold, fontSize: 20, lineHeight: 28 },
  bodyLarge: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 24 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  labelLarge: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 19 },
  captionStrong: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 19 },
  small: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  smallStrong: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
});
