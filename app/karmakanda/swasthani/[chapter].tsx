export { ChapterScreen as default } from '@/components/karmakanda/swasthani/ChapterScreen';
