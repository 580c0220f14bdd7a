import {createSignal} from 'core/signal';
import {createQueue} from 'core/sync/queue';
import {accepted, bearer, sendJson} from './http';

const SESSION = 'session';
const ENDED = 'endedSessions';

/** Holds the signed-in user's tokens, in memory and in the secrets port. core/ports/api.js describes it. */
export function createSession({serverUrl, secrets}) {
    const expired = createSignal();
    const inTurn = createQueue();
    let current = null;

    const open = (stored) => (current = stored && {...stored, calls: new Set(), refreshing: null});
    const store = ({user, accessToken, refreshToken}) => inTurn(() => secrets.set(SESSION, {user, accessToken, refreshToken}));
    const changeEnded = (change) => inTurn(async () => secrets.set(ENDED, change((await secrets.get(ENDED)) ?? [])));
    const trade = (refreshToken) => sendJson({method: 'post', url: `${serverUrl}/auth/refresh`, body: {refreshToken}});

    function close() {
        const calls = current?.calls;
        current = null;
        calls?.forEach((call) => call.abort());
        return inTurn(() => secrets.remove(SESSION));
    }

    function expire() {
        const closing = close();
        expired.emit();
        return closing;
    }

    async function refresh(held) {
        const answer = await trade(held.refreshToken);
        if (held !== current) {
            return;
        }
        if (answer.status === 401 && answer.body?.error) {
            await expire();
            return;
        }
        // Stored before it is used, because its first use ends the pair that a restart would find.
        const tokens = accepted(answer).body;
        await store({...held, ...tokens});
        Object.assign(held, tokens);
    }

    async function revokeEnded() {
        try {
            for (const refreshToken of (await inTurn(() => secrets.get(ENDED))) ?? []) {
                const answer = await trade(refreshToken);
                if (answer.status !== 401) {
                    accepted(await sendJson({method: 'post', url: `${serverUrl}/auth/logout`, headers: bearer(accepted(answer).body)}));
                }
                await changeEnded((tokens) => tokens.filter((token) => token !== refreshToken));
            }
        } catch {
            // They stay listed for the next connection.
        }
    }

    return {
        held: () => current,
        expire,
        refresh: (held) => (held.refreshing ??= refresh(held).finally(() => (held.refreshing = null))),
        port: {
            restore: async () => open(await inTurn(() => secrets.get(SESSION)))?.user ?? null,
            async begin(signedIn) {
                await store(signedIn);
                open(signedIn);
            },
            async keepUser(user) {
                if (current?.user.id === user.id) {
                    const held = Object.assign(current, {user});
                    await held.refreshing?.catch(() => {});
                    await (held === current && store(held));
                }
            },
            async end() {
                const held = current;
                await close();
                if (held) {
                    await changeEnded((tokens) => [...tokens, held.refreshToken]);
                    revokeEnded();
                }
            },
            accessToken: () => current?.accessToken,
            revokeEnded,
            onExpired: expired.on,
        },
    };
}
