import {buildWeb} from './buildWeb.js';

await buildWeb({release: true});
console.log('Built the link player in web/dist.');
