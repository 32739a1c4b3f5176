export { ruleDays } from '@/core/almanac/observance/rule-days';
