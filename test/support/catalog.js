import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {runAdmin} from './admin.js';

/** Adds a pack to the real or the fake server from a folder of `files` (`{name: bytes}`). `manifest` is its catalog.json, or that file's text. */
export async function addPack(server, manifest, files) {
    const folder = await mkdtemp(join(tmpdir(), 'scenelark-pack-'));
    const text = typeof manifest === 'string' ? manifest : JSON.stringify({licence: 'CC0 1.0', credit: 'Test', ...manifest});
    try {
        await Promise.all(Object.entries({...files, 'catalog.json': text}).map(([name, bytes]) => writeFile(join(folder, name), bytes)));
        return await (server.state ? server.state.addCatalogFolder(folder) : runAdmin(server, 'catalog-add', folder));
    } finally {
        await rm(folder, {recursive: true});
    }
}
