export { HolidaysScreen as default } from '@/components/festivals/HolidaysScreen';
