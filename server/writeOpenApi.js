import {writeFileSync} from 'node:fs';
import {createServer} from './createServer.js';
import {describeApi} from './http/openApi.js';
import {readSettings} from './settings.js';

// The server is only put together, never opened, so none of these is contacted.
const settings = readSettings({
    DATABASE_URL: 'postgres://db.invalid/scenelark',
    MEDIA_DIR: 'media',
    PUBLIC_URL: 'https://scenelark.invalid',
    SMTP_URL: 'smtp://mail.invalid',
    MAIL_FROM: 'hello@scenelark.invalid',
});

const {routes} = createServer(settings).context;
writeFileSync(new URL('../docs/openapi.json', import.meta.url), `${JSON.stringify(describeApi(routes), null, 2)}\n`);
console.log(`Described ${routes.length} routes in docs/openapi.json.`);
