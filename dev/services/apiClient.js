import {createHash} from 'node:crypto';

const isRaw = (body) => typeof body === 'string' || ArrayBuffer.isView(body) || body instanceof FormData;

/**
 * Calls the server's API from Node. Each call resolves with `{status, ok, headers, body}`, whatever the status;
 * `body` is parsed JSON or else a Buffer. Plain data is sent as JSON; strings, bytes and FormData go as they are.
 * `client.must` has the same calls, which give the body alone and throw unless the status is 2xx.
 */
export function createApiClient(url, accessToken) {
    async function request(method, path, body, {query = {}, headers} = {}) {
        const address = new URL(path, url);
        Object.entries(query).forEach(([name, value]) => value !== undefined && value !== null && address.searchParams.set(name, value));
        const json = body !== undefined && !isRaw(body);
        const response = await fetch(address, {
            method,
            body: json ? JSON.stringify(body) : body,
            headers: {
                ...(json && {'content-type': 'application/json'}),
                ...(client.accessToken && {authorization: `Bearer ${client.accessToken}`}),
                ...headers,
            },
        });
        const bytes = Buffer.from(await response.arrayBuffer());
        const isJson = bytes.length > 0 && response.headers.get('content-type')?.startsWith('application/json');
        return {status: response.status, ok: response.ok, headers: Object.fromEntries(response.headers), body: isJson ? JSON.parse(bytes) : bytes};
    }

    async function requestBody(method, path, ...rest) {
        const {ok, status, body} = await request(method, path, ...rest);
        if (!ok) {
            throw new Error(`${method} ${path} answered ${status}: ${Buffer.isBuffer(body) ? body : JSON.stringify(body)}`);
        }
        return body;
    }

    const client = {url, accessToken, ...calls(request), must: calls(requestBody)};
    return client;
}

const calls = (request) => ({
    request,
    get: (path, options) => request('GET', path, undefined, options),
    post: (...args) => request('POST', ...args),
    put: (...args) => request('PUT', ...args),
    patch: (...args) => request('PATCH', ...args),
    delete: (...args) => request('DELETE', ...args),
    /** Sends multipart `sha256`, any `fields`, then `file`. */
    upload(bytes, {path = '/assets', method = 'POST', name = 'file', fields, ...options} = {}) {
        const form = new FormData();
        Object.entries({sha256: createHash('sha256').update(bytes).digest('hex'), ...fields}).forEach((field) => form.set(...field));
        form.set('file', new Blob([bytes]), name);
        return request(method, path, form, options);
    },
});

/** Calls `/auth/signup` or `/auth/login`, and gives a client for that user with its `id`, credentials and tokens. */
export async function authenticate(url, action, credentials) {
    const {user, accessToken, refreshToken} = await createApiClient(url).must.post(`/auth/${action}`, credentials);
    return Object.assign(createApiClient(url, accessToken), credentials, {id: user.id, displayName: user.displayName, user, refreshToken});
}
