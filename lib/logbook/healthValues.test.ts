import vectors from '@/test/vectors/input-parsing.json';

import { HEALTH_VALUE_PARSERS } from './healthValues';

const parsers = { ...HEALTH_VALUE_PARSERS, bloodPressure: HEALTH_VALUE_PARSERS.blood_pressure };

test.each([
  ...vectors.filter(({ field }) => field in parsers),
  { field: 'weight', text: '72, 50 Kilo', expected: '72.5' },
  { field: 'temperature', text: '37 Grad', expected: '37' },
  { field: 'bloodPressure', text: 'RR 135 82', expected: '135/82' },
  { field: 'bloodPressure', text: '120', expected: null },
  { field: 'pain', text: '0', expected: '0' },
  { field: 'pain', text: '11', expected: null },
])('$field "$text" gives $expected', ({ field, text, expected }) => {
  expect(parsers[field](text).value ?? null).toBe(expected);
});
