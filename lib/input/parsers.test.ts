import vectors from '@/test/vectors/input-parsing.json';

import {
  parseDate,
  parseEuro,
  parseIban,
  parseInsuranceNumber,
  parsePhone,
  parsePostcode,
  parseTime,
} from './parsers';

const parsers = {
  phone: parsePhone,
  postcode: parsePostcode,
  euro: parseEuro,
  date: parseDate,
  time: parseTime,
  insuranceNumber: parseInsuranceNumber,
  iban: parseIban,
};

test.each(vectors.filter(({ field }) => field in parsers))(
  '$field "$text" gives $expected',
  ({ field, text, expected }) => {
    expect(parsers[field](text).value ?? null).toBe(expected);
  },
);

test.each([
  ['phone', '0049 171 1234567', '+491711234567'],
  ['postcode', 'D-04109', '04109'],
  ['euro', '50,- EUR', 5000],
  ['euro', '€1,234.56', 123456],
  ['euro', '20 euros', 2000],
  ['date', '02031941', '1941-03-02'],
  ['date', '2,3,1941', '1941-03-02'],
  ['date', '2. 3. 1941', '1941-03-02'],
  ['time', '9.30 Uhr', '09:30'],
  ['time', '16', '16:00'],
  ['insuranceNumber', 'Z000000017', 'Z000000017'],
  ['iban', 'IBAN: DE93 9999 9999 0000 0000 01', 'DE93999999990000000001'],
])('%s "%s" is accepted as typed', (field, text, expected) => {
  expect(parsers[field](text)).toEqual({ value: expected });
});

test.each([
  ['phone', '+43 1 1234567', 'foreign_phone'],
  ['phone', '3412345', 'invalid_phone'],
  ['euro', '1,234', 'ambiguous_amount'],
  ['euro', '99999999', 'amount_too_large'],
  ['date', '2.3.41', 'incomplete_year'],
  ['date', '29.02.2027', 'nonexistent_date'],
  ['time', '24:10', 'invalid_time'],
  ['insuranceNumber', 'A12345678', 'invalid_insurance_number'],
  ['insuranceNumber', 'A000500016', 'insurance_number_check_digit'],
  ['iban', 'DE7900000000123456789', 'invalid_iban'],
  ['iban', 'DE78000000001234567890', 'iban_check_digits'],
])('%s "%s" is refused with %s', (field, text, error) => {
  expect(parsers[field](text)).toEqual({ error });
});
