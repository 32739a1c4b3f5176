import { LeadPassage, Passages } from '@/components/about/Passages';
import { Screen } from '@/components/shell/Screen';
import { RowsCard, Section } from '@/components/ui/Card';
import { sequence } from '@/components/ui/date-sheet/Grids';
import { FurtherDown } from '@/components/ui/first-screenful';
import { Row } from '@/components/ui/Rows';
import { useAlmanac } from '@/lib/almanac/use-almanac';
import { useFormat, useStrings } from '@/lib/i18n/use-i18n';
import { standingOf } from '@/lib/sources/status-text';
import { sourcesStrings } from '@/lib/sources/strings';
import { yearRuns } from '@/lib/sources/year-runs';

const ASPECTS = ['months', 'panchanga', 'method'] as const;

export function SourcesScreen() {
  const t = useStrings(sourcesStrings);
  const f = useFormat();
  const almanac = useAlmanac();
  const years = sequence(almanac.calendar.firstYear, almanac.calendar.lastYear).map((year) => ({
    year,
    ...almanac.status(year),
  }));
  const approved = years.filter(({ approval }) => approval);

  return (
    <Screen title={t.title}>
      <LeadPassage heading={t.approval} text={approved.length > 0 ? t.someApproval : t.noApproval} />
      {approved.length > 0 && (
        <RowsCard>
          {approved.map((status) => (
            <Row
              key={status.year}
              icon="ribbon-outline"
              title={`${f.number(status.year)} ${f.era('BS')}`}
              detail={`${standingOf(status, f)}, ${f.digits(status.approval?.date ?? '')}`}
            />
          ))}
        </RowsCard>
      )}
      <Passages passages={t.passages} />
      <FurtherDown top={860}>
        {ASPECTS.map((aspect) => (
          <Section key={aspect} title={t[aspect]}>
            <RowsCard>
              {[...new Set(years.map((status) => status[aspect]))].map((value) => (
                <Row
                  key={value}
                  title={t.statuses[value]}
                  detail={f.digits(
                    yearRuns(years.filter((status) => status[aspect] === value).map(({ year }) => year)),
                  )}
                />
              ))}
            </RowsCard>
          </Section>
        ))}
      </FurtherDown>
    </Screen>
  );
}
