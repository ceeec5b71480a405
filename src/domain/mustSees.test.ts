import { createMustSee } from '../../test/support/factories';
import { pickMustSees } from './mustSees';

const TODAY = '2027-06-09';
const MUST_SEES = Array.from({ length: 12 }, (_, index) =>
  createMustSee({ id: `item-${index}` }),
);

test('five are picked', () => {
  expect(pickMustSees(MUST_SEES, TODAY, 0.5)).toHaveLength(5);
});

test.each([
  [TODAY, TODAY, 1],
  ['2027-06-10', '2027-07-01', 0],
  ['2027-05-01', '2027-06-08', 0],
])(
  'one that is active from %s to %s is picked %d time(s)',
  (activeFrom, activeTo, expected) => {
    expect(
      pickMustSees([createMustSee({ activeFrom, activeTo })], TODAY, 0.5),
    ).toHaveLength(expected);
  },
);

test("the order does not depend on the server's order", () => {
  expect(pickMustSees([...MUST_SEES].reverse(), TODAY, 0.5)).toEqual(
    pickMustSees(MUST_SEES, TODAY, 0.5),
  );
});

test('over many seeds, every must-see leads the carousel', () => {
  const leaders = Array.from(
    { length: 200 },
    (_, index) => pickMustSees(MUST_SEES, TODAY, index / 200)[0],
  );
  expect(new Set(leaders).size).toBe(MUST_SEES.length);
});
