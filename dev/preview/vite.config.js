import {transformWithOxc} from 'vite';
import layers from '../../layers.js';
import {fromRoot} from '../root.js';
import {webRelay} from './webRelay/plugin.js';

// Libraries ship their browser builds as `.web.js` files. Our own source has none.
const extensions = ['.web.js', '.mjs', '.js', '.json'];

const jsxInJs = {
    name: 'jsx-in-js',
    enforce: 'pre',
    transform: {
        filter: {id: {include: /\.js$/, exclude: /node_modules|\.generated\.js$/}, code: /<\/|\/>/},
        handler: (code, id) => transformWithOxc(code, id, {lang: 'jsx', jsx: {runtime: 'automatic'}}),
    },
};

export default ({mode}) => ({
    root: import.meta.dirname,
    base: '/preview/',
    cacheDir: fromRoot('node_modules/.vite'),
    plugins: [jsxInJs, webRelay],
    define: {global: 'globalThis', __DEV__: mode !== 'production', 'process.env.NODE_ENV': JSON.stringify(mode)},
    resolve: {
        extensions,
        alias: [
            {find: /^react-native$/, replacement: 'react-native-web'},
            ...Object.entries(layers.aliases).map(([name, folder]) => ({find: new RegExp(`^${name}/`), replacement: `${fromRoot(folder)}/`})),
        ],
    },
    server: {warmup: {clientFiles: ['./main.js']}, fs: {allow: ['dev', 'src', 'web', 'node_modules'].map((folder) => fromRoot(folder))}},
    optimizeDeps: {
        // op-sqlite starts its worker, and SQLite finds its WebAssembly, by addresses that pre-bundling would break.
        exclude: ['@op-engineering/op-sqlite', '@sqlite.org/sqlite-wasm'],
        rolldownOptions: {resolve: {extensions}, moduleTypes: {'.js': 'jsx'}},
    },
    worker: {format: 'es', rolldownOptions: {external: [/opsqlite-web-wasm-asset/]}},
    build: {minify: false, target: 'esnext', emptyOutDir: true, reportCompressedSize: false},
});
