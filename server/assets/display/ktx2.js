import {readFileSync} from 'node:fs';
import {createRequire} from 'node:module';
import {dirname} from 'node:path';
import {compileFunction} from 'node:vm';

const RGBA32 = 13;

let transcoder;

// three ships the transcoder as a plain script inside an ES module package, which Node can neither import nor require.
async function loadTranscoder() {
    const require = createRequire(import.meta.url);
    const path = require.resolve('three/examples/jsm/libs/basis/basis_transcoder.js');
    const createBasis = compileFunction(`${readFileSync(path, 'utf8')}; return BASIS;`, ['require', '__dirname'], {filename: path})(require, dirname(path));
    const basis = await createBasis();
    basis.initializeBasis();
    return basis;
}

/** The RGBA pixels of a Basis Universal texture's largest level. */
export async function decodeKtx2(bytes) {
    const {KTX2File} = await (transcoder ??= loadTranscoder());
    const file = new KTX2File(bytes);
    try {
        const data = file.isValid() && file.startTranscoding() && new Uint8Array(file.getImageTranscodedSizeInBytes(0, 0, 0, RGBA32));
        if (!data || !file.transcodeImage(data, 0, 0, 0, RGBA32, 0, -1, -1)) {
            throw new Error("A KTX2 texture couldn't be decoded");
        }
        return {data, width: file.getWidth(), height: file.getHeight()};
    } finally {
        file.close();
        file.delete();
    }
}
