import { numberedNames } from '../../text/name-list';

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
export const nameSyllables = numberedNames(1, [
  ['चु, चे, चो, ला, लि, लु, ले, लो, अ', 'Chu, Che, Cho, La, Li, Lu, Le, Lo, A'],
  ['इ, उ, ए, ओ, वा, वि, वु, वे, वो', 'I, U, E, O, Va, Vi, Vu, Ve, Vo'],
  ['का, कि, कु, घ, ङ, छ, के, को, हा', 'Ka, Ki, Ku, Gha, Nga, Chha, Ke, Ko, Ha'],
  ['हि, हु, हे, हो, डा, डि, डु, डे, डो', 'Hi, Hu, He, Ho, Ḍa, Ḍi, Ḍu, Ḍe, Ḍo'],
  ['मा, मि, मु, मे, मो, टा, टि, टु, टे', 'Ma, Mi, Mu, Me, Mo, Ṭa, Ṭi, Ṭu, Ṭe'],
  ['टो, पा, पि, पु, ष, ण, ठ, पे, पो', 'Ṭo, Pa, Pi, Pu, Ṣha, Ṇa, Ṭha, Pe, Po'],
  ['रा, रि, रु, रे, रो, ता, ति, तु, ते', 'Ra, Ri, Ru, Re, Ro, Ta, Ti, Tu, Te'],
  ['तो, ना, नि, नु, ने, नो, या, यि, यु', 'To, Na, Ni, Nu, Ne, No, Ya, Yi, Yu'],
  ['ये, यो, भा, भि, भु, धा, फा, ढा, भे', 'Ye, Yo, Bha, Bhi, Bhu, Dha, Pha, Ḍha, Bhe'],
  [
    'भो, जा, जि, जु, जे, जो, ख, खि, खु, खे, खो, गा, गि',
    'Bho, Ja, Ji, Ju, Je, Jo, Kha, Khi, Khu, Khe, Kho, Ga, Gi',
  ],
  ['गु, गे, गो, सा, सि, सु, से, सो, दा', 'Gu, Ge, Go, Sa, Si, Su, Se, So, Da'],
  ['दि, दु, थ, झ, ञ, दे, दो, चा, चि', 'Di, Du, Tha, Jha, Nya, De, Do, Cha, Chi'],
]);
