import { PackWatcher } from '@/components/packs/PackWatcher';
import { PhotoSweeper } from '@/components/palm/PhotoSweeper';
import { ReadingsKeeper } from '@/components/rashifal/ReadingsKeeper';
import { QueryProvider, useQueriesFollowNetwork } from '@/lib/query/QueryProvider';
import { PhoneKeeper } from './PhoneKeeper';

/** Draws nothing. What the app does unasked, once all of it has loaded. */
export function BackgroundWork() {
  useQueriesFollowNetwork();
  return (
    <QueryProvider>
      <PackWatcher />
      <PhotoSweeper />
      <ReadingsKeeper />
      <PhoneKeeper />
    </QueryProvider>
  );
}
