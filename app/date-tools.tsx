export { DateToolsScreen as default } from '@/components/office/date-tools/DateToolsScreen';
