export { YearScreen as default } from '@/components/calendar/year/YearScreen';
