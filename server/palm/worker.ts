import { analyse } from './analyse';
import { decode } from './decode';
import { loadHandModels } from './hand/models';
import type { PalmOutcome, PalmTask } from './pool';

/** Piscina waits for this promise before it hands the thread a photo. */
export default loadHandModels().then((models) => async ({ photo, hand }: PalmTask): Promise<PalmOutcome> => {
  const picture = await decode(photo);
  return typeof picture === 'string' ? picture : analyse(models, picture, hand);
});
