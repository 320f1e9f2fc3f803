import { inferSubject } from './subject';

test.each([
  ['child', '2016-01-11', 'young_child'],
  ['child', '2016-01-10', 'other'],
  ['child', null, null],
  [null, null, null],
  ['parent', null, 'other'],
  ['self', null, 'self'],
])('the relation %s with the birth date %s is %s on 2027-01-10', (relation, birthDate, expected) => {
  expect(inferSubject({ relation, birthDate }, 11, '2027-01-10')).toBe(expected);
});
