import { splitBody } from './body';

test('the introduction ends at the first heading', () => {
  expect(splitBody('Intro\n\n## One\n\n## Two')).toEqual({
    introduction: 'Intro\n\n',
    details: '## One\n\n## Two',
  });
});

test('a body without a heading is all introduction', () => {
  expect(splitBody('Room # 4')).toEqual({ introduction: 'Room # 4', details: '' });
});
