export { BulkConvertScreen as default } from '@/components/bulk/BulkConvertScreen';
