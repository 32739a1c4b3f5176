/** The count from one nakshatra to another, both included, in rounds of nine: 1–9. */
export const taraFrom = (from: number, to: number) => ((to - from + 27) % 9) + 1;

/** Vipat, Pratyari and Vadha. */
export const isHardTara = (tara: number) => tara === 3 || tara === 5 || tara === 7;
