/** The Tools tab's tiles, in order. Each key names its title among the common strings. */
export const TOOLS = [
  { key: 'converter', href: '/converter', icon: 'swap-horizontal-outline' },
  { key: 'muhurat', href: '/muhurat', icon: 'sparkles-outline' },
  { key: 'panchanga', href: '/panchanga', icon: 'moon-outline' },
  { key: 'holidays', href: '/holidays', icon: 'flag-outline' },
  { key: 'rashifal', href: '/rashifal', icon: 'planet-outline' },
  { key: 'karmakanda', href: '/karmakanda', icon: 'book-outline' },
  { key: 'forex', href: '/forex', icon: 'cash-outline' },
  { key: 'palm', href: '/palm', icon: 'hand-left-outline' },
  { key: 'dateTools', href: '/date-tools', icon: 'calculator-outline' },
  { key: 'festivals', href: '/festivals', icon: 'flame-outline' },
  { key: 'bulkConvert', href: '/bulk-convert', icon: 'list-outline' },
  { key: 'print', href: '/print', icon: 'print-outline' },
] as const;
