/** Answers with the file at an address. */
export const FILE_PATH = '/preview/relay/file';

/** Answers with the address of a page's mirror. */
export const MIRROR_PATH = '/preview/relay/mirror';

export const relayed = (path, url) => `${path}?${new URLSearchParams({url})}`;
