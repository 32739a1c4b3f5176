import { countPassed, type Check } from '@/core/muhurat/checks';
import { GRAHA_NAMES } from '@/core/sky/graha-names';
import type { Formatter } from '@/lib/i18n/formatter';
import { rankingStrings } from './ranking-strings';

/** "Jupiter, Moon and Tara". */
export const inASeries = (words: readonly string[], lastJoint: string) =>
  [words.slice(0, -1).join(', '), ...words.slice(-1)].filter(Boolean).join(lastJoint);

export const checkName = ({ subject }: Check, f: Formatter) =>
  subject === 'tara' ? rankingStrings[f.language].tara : f.name(GRAHA_NAMES[subject]);

export const byPerson = (checks: readonly Check[]) =>
  [...new Set(checks.map(({ who }) => who))].map((who) => ({
    who,
    own: checks.filter((check) => check.who === who),
  }));

/** "5 of 6". */
export const scoreOf = (checks: readonly Check[], f: Formatter) =>
  rankingStrings[f.language].score(f.number(countPassed(checks)), f.number(checks.length));

/** "Good for both", or what is not: "Tara is weak for Asha". */
export function checksSummary(checks: readonly Check[], f: Formatter): string {
  const t = rankingStrings[f.language];
  const people = byPerson(checks);
  const weak = checks.filter(({ verdict }) => verdict === 'weak');
  const shared = weak.filter((one) => weak.some((other) => other !== one && other.subject === one.subject));
  const findingsOf = (name: string, own: readonly Check[]) =>
    (['weak', 'puja', 'unsure'] as const).flatMap((verdict) => {
      const names = [
        ...new Set(own.filter((check) => check.verdict === verdict).map((check) => checkName(check, f))),
      ];
      return names.length > 0 ? t.findings[verdict](inASeries(names, t.and), name, names.length > 1) : [];
    });
  const findings = [
    ...findingsOf(t.both, shared),
    ...people.flatMap(({ who, own }) =>
      findingsOf(
        who.name,
        own.filter((check) => !shared.includes(check)),
      ),
    ),
  ];
  return findings.join(' · ') || (people.length === 1 ? t.goodFor(people[0]!.who.name) : t.goodForBoth);
}

/** "Good · house 5 from the rashi". */
export function checkReason({ subject, verdict, counts }: Check, f: Formatter): string {
  const t = rankingStrings[f.language];
  const count =
    subject === 'tara'
      ? counts.map((tara) => t.taras[tara - 1]).join(', ')
      : t.house(counts.map(f.number).join(', '));
  return `${t.verdicts[verdict]} · ${count}`;
}
