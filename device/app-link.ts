/** The address by which another part of the phone opens one of our routes. */
export const appLink = (path: string) => `ghadipala:/${path}`;
