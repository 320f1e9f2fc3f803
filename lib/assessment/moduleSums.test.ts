import { createModuleSumParser } from './moduleSums';

test.each([
  [' 15 ', { value: 15 }],
  ['0', { value: 0 }],
  ['7,00', { value: 7 }],
  ['7 Punkte', { value: 7 }],
  ['7,5', { error: 'invalid_module_sum' }],
  ['-1', { error: 'invalid_module_sum' }],
  ['16', { error: 'module_sum_too_large' }],
])('parses the sum "%s" of a module with at most 15 points', (text, expected) => {
  expect(createModuleSumParser(15)(text)).toEqual(expected);
});
