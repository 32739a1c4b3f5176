import { memo } from 'react';
import { ToolsScreen } from '@/components/tools/ToolsScreen';

export default memo(ToolsScreen);
