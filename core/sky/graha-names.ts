import type { Bilingual } from '../text/language';
import type { Graha } from './grahas';

export const GRAHA_NAMES: Record<Graha, Bilingual> = {
  sun: { ne: 'सूर्य', en: 'Sun' },
  moon: { ne: 'चन्द्र', en: 'Moon' },
  mars: { ne: 'मङ्गल', en: 'Mars' },
  mercury: { ne: 'बुध', en: 'Mercury' },
  jupiter: { ne: 'बृहस्पति', en: 'Jupiter' },
  venus: { ne: 'शुक्र', en: 'Venus' },
  saturn: { ne: 'शनि', en: 'Saturn' },
  rahu: { ne: 'राहु', en: 'Rahu' },
  ketu: { ne: 'केतु', en: 'Ketu' },
};
