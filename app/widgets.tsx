export { WidgetsScreen as default } from '@/components/widgets/WidgetsScreen';
