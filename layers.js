// The folders of src/ that are imported by name, as in `core/scene`. Babel, Jest and Vite all read this.
const names = ['core', 'stage', 'infra', 'app', 'device'];

module.exports = {aliases: Object.fromEntries(names.map((name) => [name, `./src/${name}`]))};
