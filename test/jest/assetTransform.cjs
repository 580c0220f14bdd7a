// Importing a font or picture gives its path.
module.exports = {process: (_, file) => ({code: `module.exports = ${JSON.stringify(file)};`})};
