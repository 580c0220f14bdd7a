import {LIMITS} from '../../limits.js';
import {SCENE_FORMAT, assetIdsOf, entriesFromWire} from '../../scene/index.js';
import {ARCHIVE_FORMAT, ARCHIVE_LIMITS, MANIFEST, THUMBNAIL, broken, checkSize, manifestSchema, notAnArchive, refused} from './format.js';
import {openZip} from './openZip.js';

const LEAVES_ITS_FOLDER = /^\/|^[a-z]:|(^|\/)\.\.(\/|$)/i;

function checkPaths(paths) {
    if (paths.some((path) => LEAVES_ITS_FOLDER.test(path))) {
        throw refused('It names a file outside its own folder.');
    }
}

/** An archive that was unzipped and zipped again often gains a folder around its files. */
function filesByPath(files) {
    const manifest = files.find(({name}) => name === MANIFEST) ?? files.find(({name}) => name.endsWith(`/${MANIFEST}`));
    if (!manifest) {
        throw notAnArchive();
    }
    const folder = manifest.name.slice(0, -MANIFEST.length);
    return new Map(files.filter(({name}) => name.startsWith(folder)).map((file) => [file.name.slice(folder.length), file]));
}

function parseJson(bytes) {
    try {
        return JSON.parse(new TextDecoder().decode(bytes)) ?? {};
    } catch {
        throw broken(`Its ${MANIFEST} can’t be read.`);
    }
}

function parseManifest(bytes) {
    const json = parseJson(bytes);
    if (json.scenelark === undefined) {
        throw notAnArchive();
    }
    if (json.scenelark > ARCHIVE_FORMAT || json.scene?.format > SCENE_FORMAT) {
        throw refused('It was made by a newer Scenelark. Update the app, then import it again.');
    }
    const {data, error} = manifestSchema.safeParse(json);
    if (error) {
        throw broken(`Its ${MANIFEST} has no valid “${error.issues[0].path.join('.')}”.`);
    }
    return data;
}

/**
 * Reads an archive's scene and checks its listing, without unpacking any asset. Gives `{title, entries, thumbnail, assets}`,
 * where each asset is `{id, sha256, size, unpack(write)}`.
 */
export async function readArchive(source) {
    checkSize('It is', source.size, ARCHIVE_LIMITS.bytes);
    const zip = await openZip(source);
    checkPaths(zip.files.map(({name}) => name));
    const files = filesByPath(zip.files);
    checkSize('Unpacked, its scene is', files.get(MANIFEST).size, ARCHIVE_LIMITS.manifestBytes);
    const manifest = parseManifest(await zip.read(files.get(MANIFEST)));
    checkPaths(manifest.assets.map(({path}) => path));

    const entries = entriesFromWire(manifest.scene);
    const assets = assetIdsOf(entries).map((id) => {
        const {path, sha256} = manifest.assets.find((listed) => listed.id === id) ?? {};
        if (!files.get(path)?.size) {
            throw broken('A file that its scene uses is missing.');
        }
        return {id, sha256, size: files.get(path).size, unpack: (write) => zip.unpack(files.get(path), write)};
    });
    checkSize(
        'Unpacked, its files are',
        assets.reduce((sum, {size}) => sum + size, 0),
        LIMITS.sceneAssetBytes,
    );

    // A scene is worth having without its picture.
    const hasThumbnail = files.get(THUMBNAIL)?.size <= ARCHIVE_LIMITS.thumbnailBytes;
    const thumbnail = hasThumbnail ? await zip.read(files.get(THUMBNAIL)).catch(() => undefined) : undefined;
    return {title: manifest.scene.title, entries, thumbnail, assets};
}
