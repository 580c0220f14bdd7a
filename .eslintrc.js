const TESTS = ['**/__tests__/**'];
const FOLDERS = ['src/core', 'src/stage', 'src/infra', 'src/app', 'src/device', 'server', 'web', 'dev', 'test', 'bench'];

// What each folder may import of the others. docs/architecture.md gives the reasons.
const MAY_IMPORT = {
    'src/core': [],
    'src/stage': ['src/core'],
    'src/infra': ['src/core'],
    'src/app': ['src/core', 'src/stage'],
    'src/device': ['src/core', 'src/stage', 'src/infra', 'src/app'],
    'index.js': ['src/app', 'src/device'],
    server: ['src/core'],
    web: ['src/core', 'src/stage', 'src/app'],
};

const zones = Object.entries(MAY_IMPORT).map(([target, allowed]) => ({
    target,
    from: FOLDERS.filter((folder) => folder !== target && !allowed.includes(folder)),
}));
zones.push({target: 'web', from: 'src/app', except: ['./play', './viewport', './components', './theme', './providers/PortsProvider.js']});

const NATIVE = ['react-native', 'react-native/*', 'react-native-*', '@react-native*/*', '@react-navigation/*', '@op-engineering/*', 'expo', 'expo-*'];
const SHARED_WITH_PREVIEW = ['react-native', 'react-native-svg', 'react-native-gesture-handler', 'react-native-safe-area-context'];
const ADAPTERS_ONLY = ['node:*', 'axios', ...NATIVE, ...SHARED_WITH_PREVIEW.map((name) => `!${name}`)];

// The preview has these, so only a phone would show the mistake.
const NOT_IN_HERMES = [
    {property: 'toSorted'},
    {object: 'Object', property: 'groupBy'},
    {object: 'Map', property: 'groupBy'},
    {object: 'Array', property: 'fromAsync'},
    ...['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'].map((property) => ({object: 'Intl', property})),
].map((member) => ({...member, message: 'Hermes lacks it.'}));

const forbid = (group, message) => ({
    'no-restricted-imports': [
        'error',
        {paths: [{name: 'lucide-react-native', message: 'Import lucide-react-native/icons/<name>: the root adds every icon.'}], patterns: [{group, message}]},
    ],
});

module.exports = {
    root: true,
    extends: ['eslint:recommended', '@react-native'],
    plugins: ['import'],
    env: {es2022: true},
    parserOptions: {ecmaVersion: 2022},
    globals: {TextEncoder: 'readonly', TextDecoder: 'readonly', structuredClone: 'readonly', performance: 'readonly'},
    ignorePatterns: ['dist/', 'android/', 'ios/', 'coverage/', 'test-results/', '*.generated.js'],
    settings: {'import/resolver': {node: {paths: [`${__dirname}/src`]}}, 'import/ignore': ['node_modules']},
    rules: {
        'import/no-restricted-paths': ['error', {basePath: __dirname, zones}],
        'import/no-unresolved': ['error', {ignore: ['^(?!\\.|(core|stage|infra|app|device)/)', '\\?', '\\.generated']}],
        'import/named': 'error',
        'import/no-duplicates': 'error',
        'no-bitwise': 'off',
        'no-unused-vars': ['error', {ignoreRestSiblings: true, argsIgnorePattern: '^_'}],
    },
    overrides: [
        {
            files: ['src/**'],
            excludedFiles: TESTS,
            rules: {
                'no-restricted-globals': ['error', 'window', 'document', 'localStorage', 'navigator', 'Buffer', 'Blob', 'fetch'],
                'no-restricted-properties': ['error', ...NOT_IN_HERMES],
            },
        },
        {
            files: ['src/core/**'],
            excludedFiles: TESTS,
            rules: forbid(
                ['node:*', 'react', '@react-three/*', 'core/*', ...NATIVE],
                'core is plain JavaScript with relative imports; describe the need as a port.',
            ),
        },
        {files: ['src/stage/**'], excludedFiles: TESTS, rules: forbid(['node:*', ...NATIVE], 'stage also runs in the browser pages.')},
        {files: ['src/app/**'], excludedFiles: TESTS, rules: forbid(ADAPTERS_ONLY, 'app reaches adapters through its ports.')},
        {files: ['src/app/navigation/**'], rules: forbid([...ADAPTERS_ONLY, '!@react-navigation/*'], 'app reaches adapters through its ports.')},
        {files: ['server/**', 'dev/**', 'test/**', 'bench/**', './*.js', ...TESTS], env: {node: true}},
        {files: ['web/**', 'dev/**', 'test/e2e/**', 'bench/**'], env: {browser: true}},
        {files: [...TESTS, 'test/**'], excludedFiles: ['test/e2e/**'], env: {jest: true}, rules: {'import/no-restricted-paths': 'off'}},
    ],
};
