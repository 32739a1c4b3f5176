export { SourcesScreen as default } from '@/components/sources/SourcesScreen';
