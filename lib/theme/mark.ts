/** The ghadi, a bowl settling into water under the sun, on a square of 96. Icons are drawn from it too. */
export const MARK = {
  sun: 'M48 16a8 8 0 1 0 0 16a8 8 0 1 0 0-16z',
  bowl: 'M21 38h54a2 2 0 0 1 2 2.3c-1.3 8.4-5.8 15-12.4 19.2c-5.6 1.3-9.6-3-16.6-3s-11 4.3-16.6 3c-6.6-4.2-11.1-10.8-12.4-19.2a2 2 0 0 1 2-2.3z',
  water:
    'M16 63c7 0 9 3.5 16 3.5s9-3.5 16-3.5s9 3.5 16 3.5s9-3.5 16-3.5M32 77.5c7 0 9-3.5 16-3.5s9 3.5 16 3.5',
  waterWidth: 4,
};
