import {AppError} from '../../errors.js';
import {LIMITS} from '../../limits.js';
import {MOST_FILES, createPageScan} from '../pageScan.js';
import {pickWebFile} from '../webImport.js';

const PAGE = 'https://example.test/';

beforeEach(() => jest.useFakeTimers());

function open(peek = jest.fn()) {
    const scan = createPageScan({peek});
    scan.showPage(PAGE);
    const post = (found, page = `${PAGE}#top`) => scan.hear(JSON.stringify({page, found}));
    const files = () => jest.runAllTimersAsync().then(() => scan.get().files);
    return {scan, post, files, peek};
}

test('only http(s) files of the five types are listed, once each', async () => {
    const {scan, post, files, peek} = open();
    post(['a.PNG?v=1', 'a.PNG?v=1#again', 'my%20chair.glb', '100%.jpeg', 'logo.svg', 'film.mp4'].map((path) => ({url: PAGE + path, isFile: true})));
    post([{url: 'file:///b.png'}, {url: 'data:image/png;base64,AA.png'}, {url: `${PAGE}c.gif`, preview: 'file:///b.png', name: ' Two\nlines\0\ud83d'}]);
    post([{url: `${PAGE}late.png`}], `${PAGE}before`);
    [undefined, '', 'null', '{"page":1}', `{"page":"${PAGE}","found":[{"url":7}]}`, 'x'.repeat(1e6)].forEach(scan.hear);

    expect((await files()).map(({name, type, preview}) => [name, type, preview])).toEqual([
        ['a.PNG', 'png', undefined],
        ['my chair.glb', 'glb', undefined],
        ['100%.jpeg', 'jpg', undefined],
        ['Two lines', 'gif', undefined],
    ]);
    expect(peek).not.toHaveBeenCalled();
});

test('an address with no ending is typed by its bytes, or else its header, and an ordinary link is left alone', async () => {
    const text = (value) => new TextEncoder().encode(value);
    const answers = {
        1: {bytes: text('GIF89a'), contentType: 'image/png'},
        2: {contentType: 'image/webp; q=1'},
        3: {bytes: text('<svg/>'), contentType: 'image/png'},
        4: {},
    };
    const {post, files, peek} = open(jest.fn(async (url) => answers[url.slice(-1)]));
    post([...Object.keys(answers).map((id) => ({url: `${PAGE}get.php?id=${id}`, isFile: true})), {url: `${PAGE}sign-out`, isFile: false}]);
    expect((await files()).map(({type}) => type)).toEqual(['gif', 'webp']);
    expect(peek).toHaveBeenCalledTimes(4);
});

test('a flood is cut off, looked into four at a time, and dropped with its page', async () => {
    const {scan, post, files, peek} = open(jest.fn(() => new Promise(() => {})));
    for (let batch = 0; batch * 100 < MOST_FILES + 500; batch++) {
        post(Array.from({length: 100}, (_, index) => ({url: `${PAGE}${batch}/${index}${batch ? '.png' : ''}`, isFile: true})));
    }
    expect(await files()).toHaveLength(MOST_FILES - 100);
    expect(scan.get()).toMatchObject({isFull: true, isChecking: true});

    scan.showPage(`${PAGE}next`);
    expect(scan.get()).toEqual({files: [], isFull: false, isChecking: false});
    expect(peek.mock.calls.map(([, {signal}]) => signal.aborted)).toEqual([true, true, true, true]);
});

test("a download has its type's limit, and a failure names the site", async () => {
    const copy = (download) => pickWebFile({download}, {id: `${PAGE}a.glb`, type: 'glb'}).copyTo('to');
    const refusing = jest.fn(async () => ({status: 403}));
    await expect(copy(refusing)).rejects.toMatchObject({message: 'The download failed (403)', reason: expect.stringContaining('example.test')});
    expect(refusing).toHaveBeenCalledWith({url: `${PAGE}a.glb`, to: 'to', maxBytes: LIMITS.modelBytes});
    await expect(copy(() => Promise.reject(new AppError('offline', 'No connection')))).rejects.toMatchObject({reason: 'example.test couldn’t be reached.'});
});
