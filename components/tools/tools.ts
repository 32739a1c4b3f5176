import type { IconName } from '@/components/ui/Icon';
import type { MotifName } from '@/lib/art/motif';
import type { ToolKey } from '@/lib/tools/strings';

export interface Tool {
  /** Names its title among the common strings, and any subtitle and search words in lib/tools/strings.ts. */
  key: ToolKey;
  href: string;
  icon: IconName;
  /** Drawn on its tile in place of the icon. */
  art?: MotifName | 'moon';
}

export type GroupKey = 'almanac' | 'family' | 'daily' | 'office';

const GROUPS: Record<GroupKey, readonly Tool[]> = {
  almanac: [
    { key: 'panchanga', href: '/panchanga', icon: 'moon-outline', art: 'moon' },
    { key: 'muhurat', href: '/muhurat', icon: 'sparkles-outline', art: 'kalash' },
    { key: 'festivals', href: '/festivals', icon: 'flame-outline', art: 'tihar' },
    { key: 'holidays', href: '/holidays', icon: 'flag-outline', art: 'flag' },
  ],
  family: [
    { key: 'family', href: '/family', icon: 'people-outline' },
    { key: 'karmakanda', href: '/karmakanda', icon: 'book-outline' },
    { key: 'greetings', href: '/greetings', icon: 'paper-plane-outline' },
  ],
  daily: [
    { key: 'converter', href: '/converter', icon: 'swap-horizontal-outline' },
    { key: 'rashifal', href: '/rashifal', icon: 'planet-outline' },
    { key: 'eclipses', href: '/eclipses', icon: 'contrast-outline' },
    { key: 'forex', href: '/forex', icon: 'cash-outline' },
    { key: 'palm', href: '/palm', icon: 'hand-left-outline' },
  ],
  office: [
    { key: 'office', href: '/office', icon: 'business-outline' },
    { key: 'dateTools', href: '/date-tools', icon: 'calculator-outline' },
    { key: 'bulkConvert', href: '/bulk-convert', icon: 'list-outline' },
    { key: 'print', href: '/print', icon: 'print-outline' },
  ],
};

export const TOOL_GROUPS = Object.entries(GROUPS) as [GroupKey, readonly Tool[]][];

export const TOOLS = TOOL_GROUPS.flatMap(([group, tools]) => tools.map((tool) => ({ ...tool, group })));
