import { de } from './de';
import { en } from './en';

function listTexts(node, path = '') {
  if (typeof node === 'string') return [[path, node]];
  return Object.entries(node).flatMap(([key, child]) => listTexts(child, `${path}.${key}`));
}

test('no English text uses a placeholder that its German text lacks', () => {
  const germanTexts = new Map(listTexts(de));

  const mismatches = listTexts(en).filter(([key, text]) =>
    (text.match(/{{(?!count)\w+}}/g) ?? []).some(
      (placeholder) => !germanTexts.get(key)?.includes(placeholder),
    ),
  );

  expect(mismatches).toEqual([]);
});

test('each error code has its text in one feature only', () => {
  const codes = Object.values(de).flatMap((texts) => Object.keys(texts.errors ?? {}));

  expect(codes.filter((code, index) => codes.indexOf(code) !== index)).toEqual([]);
});
