/** The library's shelves, in the order in which the list shows them. */
export const GROUPS = ['daily', 'aartis', 'festivals', 'life', 'home', 'ancestors', 'hymns'] as const;
