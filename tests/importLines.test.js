import { execFileSync } from 'node:child_process';

function rulesBrokenBy(file, code) {
  const script = `new (require('eslint').ESLint)().lintText(process.argv[2], { filePath: process.argv[1] })
    .then(([result]) => console.log(result.messages.map(message => message.ruleId).join()))`;
  return execFileSync(process.execPath, ['-e', script, file, code], {
    encoding: 'utf8',
  });
}

test.each([
  ['src/services/x.js', "import 'axios';", 'no-restricted-imports'],
  [
    'src/screens/Routes/X.jsx',
    "import '../../db/drives';",
    'no-restricted-imports',
  ],
  ['src/engine/x.js', "import '@/db/drives';", 'no-restricted-imports'],
  ['src/hooks/x.js', "fetch('/');", 'no-restricted-globals'],
  [
    'src/services/x.js',
    "export default 'SELECT 1 FROM drives';",
    'no-restricted-syntax',
  ],
  ['src/engine/x.js', '[].toSorted();', 'no-restricted-properties'],
])('ESLint refuses, in %s: %s', (file, code, rule) => {
  expect(rulesBrokenBy(file, code)).toContain(rule);
});
