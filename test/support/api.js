import {randomUUID} from 'node:crypto';
import {authenticate} from '../../dev/services/apiClient.js';

export {createApiClient} from '../../dev/services/apiClient.js';

/** A new account on the server at `url`, as an API client. */
export const signUp = (url, details) =>
    authenticate(url, 'signup', {email: `${randomUUID()}@example.test`, password: randomUUID(), displayName: 'Tester', ...details});

/** The same account on another device. */
export const signIn = (url, {email, password}, device) => authenticate(url, 'login', {email, password, device});
