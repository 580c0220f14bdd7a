import {randomUUID} from 'node:crypto';

/** Makes a scene through the API, as a headset would. `save` and `remove` build on its latest version, and throw if refused. */
export async function createRemoteScene(client, content) {
    const id = randomUUID();
    const path = `/scenes/${id}`;
    const read = (query) => client.must.get(path, {query});
    const latest = async () => (await read({includeDeleted: true})).version;
    await client.must.put(path, {baseVersion: 0, saveId: randomUUID(), title: 'Desk', ...content});
    return {
        id,
        path,
        read,
        history: (cursor) => client.must.get(`${path}/history`, {query: {cursor}}),
        /** Resolves with the whole answer, whatever its status. */
        put: (body) => client.put(path, {saveId: randomUUID(), ...body}),
        save: async (body, query) => client.must.put(path, {baseVersion: await latest(), saveId: randomUUID(), ...body}, {query}),
        remove: async () => client.must.delete(path, undefined, {query: {baseVersion: await latest()}}),
    };
}
