module.exports = {
    tabWidth: 4,
    printWidth: 160,
    singleQuote: true,
    bracketSpacing: false,
    bracketSameLine: true,
};
