export { MatchScreen as default } from '@/components/family/match/MatchScreen';
