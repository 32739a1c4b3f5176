/** `almanac muhurats YEAR CEREMONY` */
export function muhurats(_args: string[]): void {}
