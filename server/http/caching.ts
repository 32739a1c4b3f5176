/** Headers that let a CDN keep an answer for so long. The app keeps its own copy, so it always asks again. */
export function cdnCaching(seconds: number) {
  return { 'cache-control': `public, max-age=0, s-maxage=${seconds}`, vary: 'accept-encoding' };
}
