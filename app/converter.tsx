export { ConverterScreen as default } from '@/components/converter/ConverterScreen';
