import { GRAHA_NAMES } from '../sky/graha-names';
import type { Bilingual } from '../text/language';
import type { Lord } from './dashas';
import type { Gana, Nadi, Varna, Vashya, Yoni } from './traits';

export const LORD_NAMES: Record<Lord, Bilingual> = {
  ...GRAHA_NAMES,
  mangala: { ne: 'मङ्गला', en: 'Mangala' },
  pingala: { ne: 'पिङ्गला', en: 'Pingala' },
  dhanya: { ne: 'धान्या', en: 'Dhanya' },
  bhramari: { ne: 'भ्रामरी', en: 'Bhramari' },
  bhadrika: { ne: 'भद्रिका', en: 'Bhadrika' },
  ulka: { ne: 'उल्का', en: 'Ulka' },
  siddha: { ne: 'सिद्धा', en: 'Siddha' },
  sankata: { ne: 'सङ्कटा', en: 'Sankata' },
};

export const TRAIT_NAMES: Record<Gana | Yoni | Nadi | Varna | Vashya, Bilingual> = {
  deva: { ne: 'देव', en: 'Deva' },
  manushya: { ne: 'मनुष्य', en: 'Manushya' },
  rakshasa: { ne: 'राक्षस', en: 'Rakshasa' },
  horse: { ne: 'अश्व', en: 'Horse' },
  elephant: { ne: 'गज', en: 'Elephant' },
  sheep: { ne: 'मेष', en: 'Sheep' },
  serpent: { ne: 'सर्प', en: 'Serpent' },
  dog: { ne: 'श्वान', en: 'Dog' },
  cat: { ne: 'मार्जार', en: 'Cat' },
  rat: { ne: 'मूषक', en: 'Rat' },
  cow: { ne: 'गौ', en: 'Cow' },
  buffalo: { ne: 'महिष', en: 'Buffalo' },
  tiger: { ne: 'व्याघ्र', en: 'Tiger' },
  deer: { ne: 'मृग', en: 'Deer' },
  monkey: { ne: 'वानर', en: 'Monkey' },
  mongoose: { ne: 'नकुल', en: 'Mongoose' },
  lion: { ne: 'सिंह', en: 'Lion' },
  adi: { ne: 'आदि', en: 'Adi' },
  madhya: { ne: 'मध्य', en: 'Madhya' },
  antya: { ne: 'अन्त्य', en: 'Antya' },
  brahmin: { ne: 'ब्राह्मण', en: 'Brahmin' },
  kshatriya: { ne: 'क्षत्रिय', en: 'Kshatriya' },
  vaishya: { ne: 'वैश्य', en: 'Vaishya' },
  shudra: { ne: 'शूद्र', en: 'Shudra' },
  chatushpada: { ne: 'चतुष्पद', en: 'Chatushpada' },
  manava: { ne: 'मानव', en: 'Manava' },
  jalachara: { ne: 'जलचर', en: 'Jalachara' },
  vanachara: { ne: 'वनचर', en: 'Vanachara' },
  kita: { ne: 'कीट', en: 'Kita' },
};
