import { memo } from 'react';
import { CalendarScreen } from '@/components/calendar/CalendarScreen';

export default memo(CalendarScreen);
