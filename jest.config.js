const {aliases} = require('./layers');

const plainTransform = '<rootDir>/test/jest/transform.cjs';
const nativePackages = '(@react-native[^/]*|@react-navigation|react-native[^/]*|expo[^/]*)';

const shared = {
    moduleNameMapper: {
        ...Object.fromEntries(Object.entries(aliases).map(([name, folder]) => [`^${name}/(.*)$`, `<rootDir>/${folder}/$1`])),
        '^three$': '<rootDir>/node_modules/three/build/three.module.js',
        '^lucide-react-native/(.*)$': '<rootDir>/node_modules/lucide-react-native/dist/cjs/$1.js',
    },
    // Babel's React Native preset is slow, so it sees only the code that needs it.
    transform: {
        '^(?!.*/node_modules/).*/src/(app|infra|device)/.+\\.js$': 'babel-jest',
        [`/node_modules/${nativePackages}/.+\\.(js|tsx?)$`]: 'babel-jest',
        '\\.(ttf|png|jpg)$': '<rootDir>/test/jest/assetTransform.cjs',
        '\\.m?js$': plainTransform,
    },
    transformIgnorePatterns: [],
    modulePathIgnorePatterns: ['<rootDir>/(.cache|.data|android|ios)/'],
};

const project = (displayName, folders, options = {testEnvironment: 'node'}) => ({
    displayName,
    testMatch: folders.map((folder) => `<rootDir>/${folder}/**/*.test.js`),
    ...shared,
    ...options,
});

module.exports = {
    // A guard against hangs only: speed is measured in bench/.
    testTimeout: 300000,
    projects: [
        project('core', ['src/core']),
        project('stage', ['src/stage', 'web']),
        project('infra', ['src/infra', 'src/device']),
        project('app', ['src/app'], {
            preset: '@react-native/jest-preset',
            setupFiles: ['react-native-gesture-handler/jestSetup'],
            // The preset's conditions, and Node's for real SQLite and the fake server.
            testEnvironment: 'node',
            testEnvironmentOptions: {customExportConditions: ['node', 'require', 'react-native']},
        }),
        project('server', ['server', 'dev', 'test/contract', 'test/releases', 'test/simulation']),
        project('phone', ['test/phone']),
    ],
};
