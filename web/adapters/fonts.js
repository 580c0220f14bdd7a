/** @type {import('core/ports/fonts').Fonts} */
export const browserFonts = {
    read: async (address) => new Uint8Array(await (await fetch(address)).arrayBuffer()),
};
