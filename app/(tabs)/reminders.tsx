import { memo } from 'react';
import { RemindersScreen } from '@/components/reminders/RemindersScreen';

export default memo(RemindersScreen);
