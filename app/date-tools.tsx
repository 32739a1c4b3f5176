export { DateToolsScreen as default } from '@/components/date-tools/DateToolsScreen';
