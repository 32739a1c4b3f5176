import { useState, type ReactNode } from 'react';
import { classes } from '@/lib/theme/classes';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Pill, type PillProps } from './Tiles';
import { Touch } from './Touch';

export interface QuietBadgeProps extends PillProps {
  /** The sheet's title, if not the label. */
  title?: string;
  /** The sheet's paragraphs. Missing and repeated ones are left out. */
  notes?: readonly (string | false | undefined)[];
  /** Follows the notes. As a function, it is given the way to close the sheet. */
  children?: ReactNode | ((close: () => void) => ReactNode);
  className?: string;
}

/** A screen's one caveat: a few words that open the whole of it. */
export function QuietBadge({
  label,
  title = label,
  tone = 'soft',
  icon = 'information-circle-outline',
  notes,
  children,
  className,
}: QuietBadgeProps) {
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  return (
    <>
      <Touch
        onPress={() => setOpen(true)}
        className={classes('min-h-11 max-w-full justify-center self-center', className)}
      >
        <Pill label={label} tone={tone} icon={icon} />
      </Touch>
      <Sheet visible={open} title={title} onClose={close}>
        {[...new Set(notes)].map((note) => (note ? <Text key={note}>{note}</Text> : null))}
        {typeof children === 'function' ? children(close) : children}
      </Sheet>
    </>
  );
}
