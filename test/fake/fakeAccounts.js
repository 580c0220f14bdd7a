import {httpError} from '../../server/http/errors.js';

// `state.users` holds `{user, password, resetCode}` by e-mail, and `state.callers` holds `{user, device, refreshToken}` by access token.

export const removeWhere = (map, isUnwanted) => map.forEach((value, key) => isUnwanted(value) && map.delete(key));

export function checkPassword({users}, {email, password}, {status = 403, field = 'password'} = {}) {
    if (users.get(email)?.password !== password) {
        throw httpError(status, 'wrong_password', 'Wrong password', {field});
    }
    return users.get(email);
}

/** Signs out a user's devices, but for `kept`. */
export const signOutAll = ({callers}, user, kept) => removeWhere(callers, (caller) => caller.user === user && caller.device !== kept);
