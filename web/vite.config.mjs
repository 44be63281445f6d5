import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import { defineConfig, transformWithOxc } from 'vite';

const at = path => fileURLToPath(new URL(path, import.meta.url));
const sqliteWasm = createRequire(import.meta.url).resolve(
  '@sqlite.org/sqlite-wasm/sqlite3.wasm',
);

const SHIMS = {
  'react-native': 'react-native.js',
  'react-native-maps': 'maps.jsx',
  'react-native-pager-view': 'pager.jsx',
  'react-native-keychain': 'keychain.js',
  'react-native-inappbrowser-reborn': 'inappbrowser.js',
  '@react-native-documents/picker': 'documentPicker.js',
  'react-native-file-access': 'fileAccess.js',
  '@sqlite.org/sqlite-wasm': 'sqlite-wasm.js',
};

// The calendar and react-native-modal's animation library ship JSX in .js files.
const jsxInLibraries = {
  name: 'jsx-in-libraries',
  enforce: 'pre',
  transform: (code, id) =>
    /react-native-(animatable|calendars|swipe-gestures).*\.js$/.test(id)
      ? transformWithOxc(code, id, { lang: 'jsx' })
      : null,
};

export default defineConfig({
  root: at('.'),
  logLevel: 'error',
  plugins: [jsxInLibraries],
  define: { global: 'globalThis', __DEV__: 'false' },
  resolve: {
    extensions: ['.web.js', '.mjs', '.js', '.jsx', '.json'],
    alias: [
      { find: /^@\//, replacement: at('../src/') },
      {
        find: /^@sqlite.org\/sqlite-wasm\/sqlite3.wasm$/,
        replacement: `${sqliteWasm}?url`,
      },
      ...Object.entries(SHIMS).map(([name, file]) => ({
        find: new RegExp(`^${name}$`),
        replacement: at(`shims/${file}`),
      })),
    ],
  },
  build: {
    emptyOutDir: true,
  },
  preview: { host: '127.0.0.1', strictPort: true },
});
