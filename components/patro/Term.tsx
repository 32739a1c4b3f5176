import { useState, type ReactNode } from 'react';
import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { FactTiles } from '@/components/ui/Tiles';
import { Touch } from '@/components/ui/Touch';
import type { PatroFact, TermWords } from '@/lib/patro/words/types';
import { classes } from '@/lib/theme/classes';

/** Explains a term on a tap. */
export function Term({
  term,
  className,
  children,
}: {
  term: TermWords;
  className: string;
  children: ReactNode;
}) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Touch className={className} onPress={() => setOpen(true)}>
        {children}
      </Touch>
      <Sheet visible={open} title={term.label} onClose={() => setOpen(false)}>
        <Text>{term.about}</Text>
      </Sheet>
    </>
  );
}

export function TermHeading({ term }: { term: TermWords }) {
  return (
    <Term term={term} className="min-h-11 flex-row items-center gap-1.5 px-3">
      <Text variant="label" tone="brand" className="shrink pt-0.5">
        {term.label}
      </Text>
      <Icon name="information-circle-outline" tone="brand" size={16} />
    </Term>
  );
}

const WIDTHS = {
  halves: 'min-w-[8rem] basis-2/5 px-3',
  thirds: 'min-w-[5.75rem] basis-1/4 px-2.5',
  'as-needed': 'max-w-full px-3',
};

export function TermTiles({
  facts,
  width = 'halves',
}: {
  facts: readonly PatroFact[];
  width?: keyof typeof WIDTHS;
}) {
  return (
    <FactTiles>
      {facts.map((fact) => (
        <Term key={fact.label} term={fact} className={classes('grow rounded-lg bg-well py-2', WIDTHS[width])}>
          <Text variant="caption" tone="soft">
            {fact.label}
          </Text>
          <Text variant={width === 'thirds' ? 'label' : 'row'}>{fact.value}</Text>
          {!!fact.details?.length && (
            <Text variant="caption" tone="soft">
              {fact.details.join('\n')}
            </Text>
          )}
        </Term>
      ))}
    </FactTiles>
  );
}
