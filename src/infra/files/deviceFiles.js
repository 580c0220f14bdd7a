import {FileMode} from 'expo-file-system';
import BlobUtil from 'react-native-blob-util';
import {barePathOf, fileAt, folderAt, infoAt, moveIn} from './devicePaths';
import {explainIfFull} from './explainIfFull';

function withHandle(file, mode, offset, work) {
    const handle = file.open(mode);
    try {
        handle.offset = offset;
        return work(handle);
    } finally {
        handle.close();
    }
}

/** @returns {import('core/ports/files').Files} */
export const createDeviceFiles = () => ({
    async readBytes(path, {offset = 0, length = Infinity} = {}) {
        const file = fileAt(path);
        if (offset === 0 && length >= file.size) {
            return file.bytes();
        }
        const count = Math.min(length, file.size - offset);
        return count > 0 ? withHandle(file, FileMode.ReadOnly, offset, (handle) => handle.readBytes(count)) : new Uint8Array(0);
    },
    async writeBytes(path, bytes, {offset} = {}) {
        const file = fileAt(path);
        try {
            if (offset === undefined || !file.exists) {
                file.create({intermediates: true, overwrite: true});
            }
            withHandle(file, FileMode.ReadWrite, offset ?? 0, (handle) => handle.writeBytes(bytes));
        } catch (error) {
            throw explainIfFull(error);
        }
    },
    size: async (path) => fileAt(path).size ?? 0,
    exists: async (path) => fileAt(path).exists,
    move: (from, to) => moveIn(fileAt(from).uri, to),
    async remove(path) {
        const {exists, isDirectory} = infoAt(path);
        if (exists) {
            (isDirectory ? folderAt : fileAt)(path).delete();
        }
    },
    async list(path) {
        const folder = folderAt(path);
        return folder.exists ? folder.list().map((entry) => entry.name) : [];
    },
    sha256: (path) => BlobUtil.fs.hash(barePathOf(path), 'sha256'),
    uriOf: async (path) => fileAt(path).uri,
});
