/** The names under which the app loads its font, for text that takes no classes. */
export const FONTS = {
  normal: 'NotoSansDevanagari_400Regular',
  semibold: 'NotoSansDevanagari_600SemiBold',
  bold: 'NotoSansDevanagari_700Bold',
};
