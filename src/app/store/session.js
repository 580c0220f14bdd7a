import {create} from 'zustand';

const LOADING = {status: 'loading', user: null, farewell: null};
const FORMER_ACCOUNT = 'formerAccount';

/**
 * `status` is 'loading', 'signedOut' or 'signedIn'. `farewell` (`{cause, email}`) says why Sign-in is showing, when the
 * user didn't simply sign out. The actions of `connectSession` are here too.
 */
export const useSession = create(() => LOADING);

/** Restores the stored session and keeps the store in step with it. Returns the function that stops. */
export function connectSession({api, network, secrets, deviceInfo: device}) {
    const {getState, setState} = useSession;
    const show = (user, farewell = null) => setState({status: user ? 'signedIn' : 'signedOut', user, farewell});

    async function enter(path, fields) {
        const signedIn = await api.post(path, {...fields, device});
        await api.session.begin(signedIn);
        show(signedIn.user);
    }

    // A server that went back to a backup may have lost the account, whose work is still on this device.
    async function signUp(fields) {
        const {email, ...formerAccount} = (await secrets.get(FORMER_ACCOUNT).catch(() => null)) ?? {};
        await enter('/auth/signup', {...fields, ...(email === fields.email && {formerAccount})});
    }

    function onExpired() {
        const {email, recoveryKey, createdAt} = getState().user ?? {};
        secrets.set(FORMER_ACCOUNT, {email, recoveryKey, createdAt}).catch(() => {});
        show(null, {cause: 'expired', email});
    }

    const leave = (farewell) => api.session.end().finally(() => show(null, farewell));

    async function keepUser(user) {
        if (getState().user?.id === user.id) {
            setState({user});
            await api.session.keepUser(user);
        }
    }

    // The name or role may have changed elsewhere. Without an answer, the stored ones serve.
    async function refreshUser() {
        if (getState().user) {
            await api
                .get('/account')
                .then(keepUser)
                .catch(() => {});
        }
    }

    const catchUp = () => Promise.all([refreshUser(), api.session.revokeEnded()]);

    setState({
        ...LOADING,
        signIn: (fields) => enter('/auth/login', fields),
        signUp,
        requestReset: (fields) => api.post('/auth/reset/request', fields),
        resetPassword: (fields) => enter('/auth/reset', fields),
        refreshUser,
        rename: async (fields) => keepUser(await api.patch('/account', fields)),
        changePassword: (fields) => api.put('/account/password', fields),
        signOut: () => leave(),
        forgetDeleted: () => leave({cause: 'deleted'}),
    });

    // A keychain that can't be read is an empty one: signing in again loses nothing.
    api.session
        .restore()
        .catch(() => null)
        .then(show)
        .then(catchUp);

    const stops = [api.session.onExpired(onExpired), network.subscribe((online) => online && catchUp())];
    return () => stops.forEach((stop) => stop());
}
