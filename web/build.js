import {buildWeb} from './buildWeb.js';

await buildWeb();
console.log('Built the link player in web/dist.');
