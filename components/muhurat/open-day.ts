import { router } from 'expo-router';
import type { HeldMuhurat } from '@/core/muhurat/held';

/** Opens Day Detail, whose "Add reminder" is then for this muhurat. */
export const openDayOf = ({ bsDate, rite }: HeldMuhurat) => router.navigate(`/day/${bsDate}?muhurat=${rite}`);
