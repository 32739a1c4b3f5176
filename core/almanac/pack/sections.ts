// Each name exported here is a field of the pack, and of the almanac that it opens into.
export { festivals, holidays } from '../festivals/section';
export { muhurats } from '../muhurat/section';
export { seasons } from '../festivals/seasons';
export { citySaits } from '../festivals/city-saits';
export { eclipses } from '../eclipses/section';
export { planets } from '../planets/section';
