/** `almanac keygen` */
export function keygen(_args: string[]): void {}

/** `almanac sign` */
export function sign(_args: string[]): void {}
