/** The library's shelves, in the order in which the list shows them. */
export const GROUPS = ['daily', 'festivals', 'life', 'home', 'ancestors', 'hymns'] as const;
