/** When tests run unless they say otherwise: 10:00 in Kathmandu on Thursday 23 Poush 2083. */
export const TEST_NOW = '2027-01-07T10:00:00+05:45';
