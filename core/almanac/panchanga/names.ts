import type { Bilingual } from '../../text/language';
import { numberedNames } from '../../text/name-list';

export type Paksha = 'shukla' | 'krishna';

export const pakshaOf = (tithi: number): Paksha => (tithi <= 15 ? 'shukla' : 'krishna');

export const PAKSHA_NAMES: Record<Paksha, Bilingual> = {
  shukla: { ne: 'शुक्ल', en: 'Shukla' },
  krishna: { ne: 'कृष्ण', en: 'Krishna' },
};

const tithiNames = numberedNames(1, [
  ['प्रतिपदा', 'Pratipada'],
  ['द्वितीया', 'Dwitiya'],
  ['तृतीया', 'Tritiya'],
  ['चतुर्थी', 'Chaturthi'],
  ['पञ्चमी', 'Panchami'],
  ['षष्ठी', 'Shashthi'],
  ['सप्तमी', 'Saptami'],
  ['अष्टमी', 'Ashtami'],
  ['नवमी', 'Navami'],
  ['दशमी', 'Dashami'],
  ['एकादशी', 'Ekadashi'],
  ['द्वादशी', 'Dwadashi'],
  ['त्रयोदशी', 'Trayodashi'],
  ['चतुर्दशी', 'Chaturdashi'],
  ['पूर्णिमा', 'Purnima'],
  ['औंसी', 'Aunsi'],
]);

/** Which of the sixteen names, 1–16, a tithi of 1–30 bears: the fortnights differ only in their last. */
export const tithiNameNumber = (tithi: number) => (tithi === 30 ? 16 : ((tithi - 1) % 15) + 1);

export const tithiName = (tithi: number) => tithiNames(tithiNameNumber(tithi));

export const nakshatraName = numberedNames(1, [
  ['अश्विनी', 'Ashwini'],
  ['भरणी', 'Bharani'],
  ['कृत्तिका', 'Krittika'],
  ['रोहिणी', 'Rohini'],
  ['मृगशिरा', 'Mrigashira'],
  ['आर्द्रा', 'Ardra'],
  ['पुनर्वसु', 'Punarvasu'],
  ['पुष्य', 'Pushya'],
  ['आश्लेषा', 'Ashlesha'],
  ['मघा', 'Magha'],
  ['पूर्वाफाल्गुनी', 'Purva Phalguni'],
  ['उत्तराफाल्गुनी', 'Uttara Phalguni'],
  ['हस्त', 'Hasta'],
  ['चित्रा', 'Chitra'],
  ['स्वाती', 'Swati'],
  ['विशाखा', 'Vishakha'],
  ['अनुराधा', 'Anuradha'],
  ['ज्येष्ठा', 'Jyeshtha'],
  ['मूल', 'Mula'],
  ['पूर्वाषाढा', 'Purva Ashadha'],
  ['उत्तराषाढा', 'Uttara Ashadha'],
  ['श्रवण', 'Shravana'],
  ['धनिष्ठा', 'Dhanishtha'],
  ['शतभिषा', 'Shatabhisha'],
  ['पूर्वाभाद्रपदा', 'Purva Bhadrapada'],
  ['उत्तराभाद्रपदा', 'Uttara Bhadrapada'],
  ['रेवती', 'Revati'],
]);

export const yogaName = numberedNames(1, [
  ['विष्कम्भ', 'Vishkambha'],
  ['प्रीति', 'Priti'],
  ['आयुष्मान्', 'Ayushman'],
  ['सौभाग्य', 'Saubhagya'],
  ['शोभन', 'Shobhana'],
  ['अतिगण्ड', 'Atiganda'],
  ['सुकर्मा', 'Sukarma'],
  ['धृति', 'Dhriti'],
  ['शूल', 'Shula'],
  ['गण्ड', 'Ganda'],
  ['वृद्धि', 'Vriddhi'],
  ['ध्रुव', 'Dhruva'],
  ['व्याघात', 'Vyaghata'],
  ['हर्षण', 'Harshana'],
  ['वज्र', 'Vajra'],
  ['सिद्धि', 'Siddhi'],
  ['व्यतीपात', 'Vyatipata'],
  ['वरीयान्', 'Variyan'],
  ['परिघ', 'Parigha'],
  ['शिव', 'Shiva'],
  ['सिद्ध', 'Siddha'],
  ['साध्य', 'Sadhya'],
  ['शुभ', 'Shubha'],
  ['शुक्ल', 'Shukla'],
  ['ब्रह्म', 'Brahma'],
  ['ऐन्द्र', 'Indra'],
  ['वैधृति', 'Vaidhriti'],
]);

const karanaNames = numberedNames(1, [
  ['बव', 'Bava'],
  ['बालव', 'Balava'],
  ['कौलव', 'Kaulava'],
  ['तैतिल', 'Taitila'],
  ['गर', 'Gara'],
  ['वणिज', 'Vanija'],
  ['विष्टि', 'Vishti'],
  ['शकुनि', 'Shakuni'],
  ['चतुष्पद', 'Chatushpada'],
  ['नाग', 'Naga'],
  ['किंस्तुघ्न', 'Kimstughna'],
]);

/** A lunar month has 60 karanas: Kimstughna, seven that repeat eight times, then three fixed ones. */
export function karanaName(karana: number): Bilingual {
  if (karana === 1) return karanaNames(11);
  return karanaNames(karana > 57 ? karana - 50 : ((karana - 2) % 7) + 1);
}

/** 1 is Vaishakha. */
export const lunarMonthName = numberedNames(1, [
  ['वैशाख', 'Vaishakha'],
  ['ज्येष्ठ', 'Jyeshtha'],
  ['आषाढ', 'Ashadha'],
  ['श्रावण', 'Shrawan'],
  ['भाद्र', 'Bhadra'],
  ['आश्विन', 'Ashwin'],
  ['कार्तिक', 'Kartik'],
  ['मार्गशीर्ष', 'Margashirsha'],
  ['पौष', 'Poush'],
  ['माघ', 'Magh'],
  ['फाल्गुन', 'Falgun'],
  ['चैत्र', 'Chaitra'],
]);

/** 1 is Mesha. */
export const rashiName = numberedNames(1, [
  ['मेष', 'Mesha'],
  ['वृष', 'Vrisha'],
  ['मिथुन', 'Mithuna'],
  ['कर्कट', 'Karkata'],
  ['सिंह', 'Simha'],
  ['कन्या', 'Kanya'],
  ['तुला', 'Tula'],
  ['वृश्चिक', 'Vrishchika'],
  ['धनु', 'Dhanu'],
  ['मकर', 'Makara'],
  ['कुम्भ', 'Kumbha'],
  ['मीन', 'Mina'],
]);

export const rituName = numberedNames(1, [
  ['वसन्त', 'Basanta'],
  ['ग्रीष्म', 'Grishma'],
  ['वर्षा', 'Barsha'],
  ['शरद्', 'Sharad'],
  ['हेमन्त', 'Hemanta'],
  ['शिशिर', 'Shishir'],
]);
