export { DayScreen as default } from '@/components/day/DayScreen';
