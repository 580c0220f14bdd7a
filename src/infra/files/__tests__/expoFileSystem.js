import fs from 'node:fs';
import {basename, dirname} from 'node:path';
import {fileURLToPath, pathToFileURL} from 'node:url';

// The part of expo-file-system that the app uses, on Node's files. Like the real one, it makes no folder unasked.

const statOf = (uri) => fs.statSync(fileURLToPath(uri), {throwIfNoEntry: false});

export const FileMode = {ReadOnly: 'r', ReadWrite: 'r+'};

export const Paths = {join: (...parts) => parts.join('/'), info: (uri) => ({exists: Boolean(statOf(uri)), isDirectory: statOf(uri)?.isDirectory() ?? null})};

class Entry {
    constructor(...parts) {
        this.uri = Paths.join(...parts);
        this.path = fileURLToPath(this.uri);
        this.name = basename(this.path);
    }
    get parentDirectory() {
        return new Directory(pathToFileURL(dirname(this.path)).href);
    }
}

export class Directory extends Entry {
    get exists() {
        return Boolean(statOf(this.uri)?.isDirectory());
    }
    create({intermediates}) {
        fs.mkdirSync(this.path, {recursive: intermediates});
    }
    list() {
        return fs.readdirSync(this.path).map((name) => new Entry(this.uri, name));
    }
    delete() {
        fs.rmSync(`${this.path}/`, {recursive: true});
    }
}

export class File extends Entry {
    get exists() {
        return Boolean(statOf(this.uri)?.isFile());
    }
    get size() {
        return statOf(this.uri)?.size ?? null;
    }
    create({intermediates, overwrite}) {
        this.parentDirectory.create({intermediates});
        fs.writeFileSync(this.path, '', {flag: overwrite ? 'w' : 'wx'});
    }
    async bytes() {
        return fs.readFileSync(this.path);
    }
    async move(target) {
        fs.renameSync(this.path, target.path);
    }
    delete() {
        fs.unlinkSync(this.path);
    }
    open(mode) {
        const descriptor = fs.openSync(this.path, mode);
        return {
            readBytes(length) {
                const bytes = new Uint8Array(length);
                fs.readSync(descriptor, bytes, 0, length, this.offset);
                return bytes;
            },
            writeBytes(bytes) {
                fs.writeSync(descriptor, bytes, 0, bytes.length, this.offset);
            },
            close: () => fs.closeSync(descriptor),
        };
    }
}
