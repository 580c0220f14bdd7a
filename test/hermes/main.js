import {runOnHermes} from './runOnHermes.js';

// Prints a module's result on Hermes. Babel takes twice as long inside Jest, so this is a command.
runOnHermes(process.argv[2]).then((result) => console.log(JSON.stringify(result)));
