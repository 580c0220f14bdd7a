import {Directory, File, Paths} from 'expo-file-system';

const ROOT = 'scenelark';

export const fileAt = (path) => new File(Paths.document, ROOT, path);

export const folderAt = (path) => new Directory(Paths.document, ROOT, path);

export const infoAt = (path) => Paths.info(Paths.join(Paths.document, ROOT, path));

/** blob-util takes bare paths, not file:// addresses. */
export const barePathOf = (path) => decodeURIComponent(fileAt(path).uri.replace(/^file:\/\//, ''));

/** Moves a file from anywhere on the phone, such as a picker's cache, into the app's folder. */
export async function moveIn(uri, path) {
    const target = fileAt(path);
    target.parentDirectory.create({intermediates: true, idempotent: true});
    await new File(uri).move(target, {overwrite: true});
}
