/** What English speakers call each rashi, from Mesha. */
export const WESTERN_NAMES = [
  'Aries',
  'Taurus',
  'Gemini',
  'Cancer',
  'Leo',
  'Virgo',
  'Libra',
  'Scorpio',
  'Sagittarius',
  'Capricorn',
  'Aquarius',
  'Pisces',
];

/** The name given at a nwaran starts with a syllable of the child's rashi, so people find their rashi by it. */
export const NAME_SYLLABLES = [
  'चु चे चो ला लि लु ले लो अ',
  'इ उ ए ओ वा वि वु वे वो',
  'का कि कु घ ङ छ के को हा',
  'हि हु हे हो डा डि डु डे डो',
  'मा मि मु मे मो टा टि टु टे',
  'टो पा पि पु ष ण ठ पे पो',
  'रा रि रु रे रो ता ति तु ते',
  'तो ना नि नु ने नो या यि यु',
  'ये यो भा भि भु धा फा ढा भे',
  'भो जा जि जु जे जो ख खि खु खे खो गा गि',
  'गु गे गो सा सि सु से सो दा',
  'दि दु थ झ ञ दे दो चा चि',
];
