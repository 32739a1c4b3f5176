/** A fact in words. A screen draws it as a `FactRow`, and a message as one line. */
export interface FactWords {
  readonly label: string;
  readonly value: string;
  readonly details?: readonly string[];
}

/** "Yoga: Dhruva, until 3:13 pm, then Vyaghata". */
export const inOneLine = ({ label, value, details = [] }: FactWords) =>
  `${label}: ${[value, ...details].join(', ')}`;
