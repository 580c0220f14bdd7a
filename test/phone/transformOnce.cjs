const worker = require('metro-transform-worker');

const results = new Map();

// Metro transforms every file again for each platform, yet only assets and code that names `Platform` come out differently.
function transform(config, projectRoot, file, source, options) {
    const platform = options.type === 'asset' || source.includes('Platform') ? options.platform : null;
    const key = JSON.stringify([file, {...options, platform}]);
    if (!results.has(key)) {
        results.set(key, worker.transform(config, projectRoot, file, source, options));
    }
    return results.get(key);
}

module.exports = {getCacheKey: worker.getCacheKey, transform};
