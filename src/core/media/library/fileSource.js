/** A file of the Files port, as inspectAsset reads it. */
export const fileSource = async (files, path) => ({size: await files.size(path), read: (offset, length) => files.readBytes(path, {offset, length})});
