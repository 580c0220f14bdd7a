import {randomUUID} from 'node:crypto';
import {ANYONE, OK, OWNER_ONLY, SIGNED_IN} from './world.js';

export const rows = {
    'GET /health': {answers: ANYONE},
    'GET /openapi.json': {answers: ANYONE},
    'POST /auth/signup': {answers: ANYONE, body: () => ({email: `${randomUUID()}@example.test`, password: randomUUID(), displayName: 'New'})},
    'POST /auth/login': {answers: [OK, 401, 401], body: ({owner, caller}) => ({email: owner.email, password: caller.password ?? 'a guess'})},
    'POST /auth/refresh': {answers: SIGNED_IN, body: ({caller}) => ({refreshToken: caller.refreshToken ?? 'a guess'})},
    'POST /auth/logout': {answers: SIGNED_IN},
    'POST /auth/reset/request': {answers: ANYONE, body: ({owner}) => ({email: owner.email})},
    'POST /auth/reset': {
        answers: [OK, 400, 400],
        async prepare({server, owner}) {
            await owner.must.post('/auth/reset/request', {email: owner.email});
            const [code] = /\d{6,}/.exec((await server.mail.next(owner.email)).text);
            return {code, guess: code.replace(/\d/, (digit) => (Number(digit) + 1) % 10)};
        },
        body: ({owner, caller, code, guess}) => ({email: owner.email, code: caller === owner ? code : guess, password: randomUUID()}),
    },
    'GET /account': {answers: SIGNED_IN},
    'PATCH /account': {answers: SIGNED_IN, body: () => ({displayName: 'Renamed'})},
    'PUT /account/password': {answers: SIGNED_IN, body: ({caller}) => ({currentPassword: caller.password, newPassword: randomUUID()})},
    'DELETE /account': {answers: [OK, 403, 401], body: ({owner}) => ({password: owner.password})},
    'GET /account/devices': {answers: SIGNED_IN},
    'DELETE /account/devices/:id': {answers: OWNER_ONLY, prepare: ({owner}) => owner.must.get('/account/devices'), params: ({devices}) => devices[0]},
};
