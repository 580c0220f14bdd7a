import {execFile} from 'node:child_process';
import {readFileSync} from 'node:fs';
import {promisify} from 'node:util';
import {fromRoot} from '../../dev/root.js';
import {hasHermes, hermesTool} from '../hermes/runOnHermes.js';
import {startOnStubbedPhone} from './stubbedPhone.js';

const PLATFORMS = ['android', 'ios'];
const SERVER_URL = 'https://scenelark.example.test';
const BYTECODE_MAGIC = 'c61fbc03c103191f';

const run = promisify(execFile);
const bundlePath = (platform) => fromRoot('.cache/phone', `${platform}.bundle`);
const build = (serverUrl) =>
    run(process.execPath, [fromRoot('test/phone/buildBundles.js'), ...PLATFORMS], {
        cwd: fromRoot(),
        env: {...process.env, NODE_ENV: 'production', SCENELARK_SERVER_URL: serverUrl},
    });

beforeAll(() => build(SERVER_URL), 1800000);

test('a release refuses a server that is not https', async () => {
    await expect(build('http://scenelark.example.test')).rejects.toThrow('A release build needs SCENELARK_SERVER_URL');
});

describe.each(PLATFORMS)('the %s release bundle', (platform) => {
    let code;
    let phone;
    beforeAll(() => {
        code = readFileSync(bundlePath(platform), 'utf8');
        phone = startOnStubbedPhone(code, platform);
    });
    const ourModules = () => [...phone.imports.keys()].filter((path) => !path.startsWith('node_modules/'));

    (hasHermes ? test : test.skip)('compiles to Hermes bytecode', async () => {
        const output = `${bundlePath(platform)}.hbc`;
        await run(hermesTool('hermes-compiler/hermesc', 'hermesc'), ['-emit-binary', '-O0', '-w', '-out', output, bundlePath(platform)]);
        expect(readFileSync(output).toString('hex', 0, 8)).toBe(BYTECODE_MAGIC);
    });

    test('holds only the app: nothing of dev/, test/, the server or a browser', () => {
        expect(
            ourModules()
                .filter((path) => !path.startsWith('src/') || path.includes('__tests__'))
                .sort(),
        ).toEqual(['app.json', 'index.js']);
        expect([...phone.imports.keys()].filter((path) => /^node_modules\/(react-dom|react-native-web)\//.test(path))).toEqual([]);
    });

    test("takes no library's development build", () => {
        expect([...phone.imports.keys()].filter((path) => /[.-](dev|development)\.js$/.test(path))).toEqual([]);
    });

    test('takes one build of each library', () => {
        const stems = [...phone.imports.keys()].map((path) => path.replace(/(\.(module|esm|cjs))?\.[cm]?js$/, ''));
        expect(stems.filter((stem, index) => stems.indexOf(stem) < index)).toEqual([]);
    });

    test("has the server's address built in", () => {
        expect(code.includes(JSON.stringify(SERVER_URL))).toBe(true);
    });

    test('registers the app, with the globals that three needs', () => {
        expect(phone.load('node_modules/react-native/index.js').AppRegistry.getAppKeys()).toContain('Scenelark');
        expect(phone.evaluate("new TextDecoder().decode(new Uint8Array([195, 169])) + new URL('../b', 'https://host/a/c').pathname")).toBe('é/b');
        expect(phone.evaluate('typeof FinalizationRegistry')).toBe('function');
    });

    // Metro defers each import until its first use, which on a phone may be many taps into the app.
    test('loads each of our modules, and all that they import', () => {
        const failures = [];
        for (const path of new Set(ourModules().flatMap((ours) => [ours, ...phone.imports.get(ours)]))) {
            const before = phone.errors.length;
            phone.load(path);
            failures.push(...phone.errors.slice(before).map((message) => `${path}: ${message}`));
        }
        expect(failures).toEqual([]);
        expect(phone.errors).toEqual([]);
    });
});
