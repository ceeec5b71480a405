import { getSiblingDatabaseUrl } from './stack';

test.each([
  ['postgresql:///tamarack', 'postgresql:///other'],
  ['postgresql://user@/tamarack', 'postgresql://user@/other'],
  ['postgresql://localhost', 'postgresql://localhost/other'],
  [
    'postgresql://user:secret@localhost:5433/tamarack?sslmode=disable',
    'postgresql://user:secret@localhost:5433/other?sslmode=disable',
  ],
  ['postgresql:///tamarack?host=/tmp', 'postgresql:///other?host=/tmp'],
])('replaces only the database name in %s', (databaseUrl, expected) => {
  expect(getSiblingDatabaseUrl('other', databaseUrl)).toBe(expected);
});
