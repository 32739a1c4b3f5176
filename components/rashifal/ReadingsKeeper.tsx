import { useEffect, useState } from 'react';
import { PERIODS, type Period } from '@/core/api/rashifal-period';
import { useReadings } from '@/lib/rashifal/use-readings';

/** Long enough to leave start-up to the calendar. */
const WAIT_MS = 3000;

function Reserve({ period }: { period: Period }) {
  useReadings(period, { inReserve: true });
  return null;
}

/** Fetches the horoscopes before anyone asks, so that having been online is enough to read them offline. */
export function ReadingsKeeper() {
  const [started, setStarted] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setStarted(true), WAIT_MS);
    return () => clearTimeout(timer);
  }, []);
  return started && PERIODS.map((period) => <Reserve key={period} period={period} />);
}
