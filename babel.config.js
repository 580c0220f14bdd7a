const {aliases} = require('./layers');

module.exports = {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
        // three has static class blocks, and zod re-exports namespaces.
        '@babel/plugin-transform-class-static-block',
        '@babel/plugin-transform-export-namespace-from',
    ],
    overrides: [
        {
            exclude: (file) => Boolean(file?.includes('node_modules')),
            plugins: [
                ['transform-inline-environment-variables', {include: ['SCENELARK_SERVER_URL']}],
                ['module-resolver', {alias: aliases}],
            ],
        },
    ],
};
