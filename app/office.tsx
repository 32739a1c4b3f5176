export { OfficeScreen as default } from '@/components/office/calendar/OfficeScreen';
