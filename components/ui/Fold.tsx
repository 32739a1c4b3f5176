import type { ReactNode } from 'react';
import { useKeptState } from '@/lib/runtime/use-kept-state';
import { Icon, type IconName } from './Icon';
import { Row } from './Rows';
import { View } from './View';

interface FoldProps {
  /** Folds of one name open together, so one left open stays open on the next day's page. */
  name: string;
  title: string;
  /** Its most useful fact, shown while it is closed. */
  summary?: string;
  icon?: IconName;
  children: ReactNode;
}

/** A row of a RowsCard that opens in place. Its children are drawn only while it is open. */
export function Fold({ name, title, summary, icon, children }: FoldProps) {
  const [open, setOpen] = useKeptState(`fold.${name}`, false);
  return (
    <>
      <Row
        title={title}
        detail={open ? undefined : summary}
        icon={icon}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        trailing={<Icon name={open ? 'chevron-up-outline' : 'chevron-down-outline'} tone="soft" size={16} />}
      />
      {open && <View className="px-1.5 pb-1.5">{children}</View>}
    </>
  );
}
