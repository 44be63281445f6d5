import { isIgnored, projectFiles, readText } from './projectFiles';

const GOOGLE_API_KEY = /AIza[\w-]{35}/;

test('no file in the repository holds a Google API key', () => {
  const files = projectFiles('.');
  expect(files).toContain('ios/EvCostTracker/Info.plist');
  expect(files.filter(file => GOOGLE_API_KEY.test(readText(file)))).toEqual([]);
});

test.each(['android/local.properties', 'ios/Local.xcconfig'])(
  'git ignores %s',
  file => {
    expect(isIgnored(file)).toBe(true);
  },
);
