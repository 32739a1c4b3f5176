import { system } from './system';

// All that a page on plain http has of the Web Crypto API.
jest.mock('expo-crypto', () => ({ getRandomValues: jest.requireActual('node:crypto').randomFillSync }));

test('ids are distinct version 4 UUIDs', () => {
  const ids = new Set(Array.from({ length: 100 }, system.newId));
  expect(ids.size).toBe(100);
  for (const id of ids)
    expect(id).toMatch(/^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/);
});
