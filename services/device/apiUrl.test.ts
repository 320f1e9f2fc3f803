import { parseApiUrl } from './apiUrl';

test('removes whitespace and a trailing slash', () => {
  expect(parseApiUrl(' https://api.example.org/ ', { isRelease: true })).toBe('https://api.example.org');
});

test('a development build accepts http', () => {
  expect(parseApiUrl('http://localhost:8000', { isRelease: false })).toBe('http://localhost:8000');
});

test.each(['http://api.example.org', 'HTTP://api.example.org'])('a release build refuses %s', (value) => {
  expect(() => parseApiUrl(value, { isRelease: true })).toThrow('must use https');
});

test.each([undefined, '', 'api.example.org'])('names the setting when it is %j', (value) => {
  expect(() => parseApiUrl(value, { isRelease: false })).toThrow('EXPO_PUBLIC_API_URL');
});
