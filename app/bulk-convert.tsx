export { BulkConvertScreen as default } from '@/components/office/bulk/BulkConvertScreen';
