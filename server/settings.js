import {resolve} from 'node:path';
import * as z from 'zod';
import {AppError} from '../src/core/errors.js';
import {parseInput} from '../src/core/fields.js';
import {MB} from '../src/core/limits.js';

const REQUIRED = ['DATABASE_URL', 'MEDIA_DIR', 'PUBLIC_URL', 'SMTP_URL', 'MAIL_FROM'];
const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'];
const BAD_PORT = 'PORT must be a number from 0 to 65535.';

const megabytes = (name) => z.coerce.number(`${name} must be a number above 0.`).positive();

const environmentSchema = z.object({
    DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'DATABASE_URL must look like postgres://user:password@host/database.'),
    MEDIA_DIR: z.string(),
    PUBLIC_URL: z.url({protocol: /^https?$/, error: 'PUBLIC_URL must look like https://scenes.example.com.'}),
    SMTP_URL: z.url({protocol: /^smtps?$/, error: 'SMTP_URL must look like smtps://user:password@mail.example.com.'}),
    MAIL_FROM: z.string().includes('@', 'MAIL_FROM must hold an e-mail address.'),
    PORT: z.coerce.number(BAD_PORT).int(BAD_PORT).min(0, BAD_PORT).max(65535, BAD_PORT).default(3000),
    HOST: z.string().default('127.0.0.1'),
    TRUST_PROXY: z.string().default('0'),
    STORAGE_QUOTA_MB: megabytes('STORAGE_QUOTA_MB').default(5120),
    SCENE_QUOTA_MB: megabytes('SCENE_QUOTA_MB').default(2048),
    LOG_LEVEL: z.enum(LOG_LEVELS, `LOG_LEVEL must be one of ${LOG_LEVELS.join(', ')}.`).default('info'),
});

/** A count of proxies, or their addresses. `true` means one: trusting every hop would let a caller choose their own address. */
function readTrustProxy(value) {
    const hops = {true: 1, false: 0}[value] ?? Number(value);
    return Number.isInteger(hops) ? hops : value;
}

/** Reads the server's settings from environment variables, or throws a sentence that names the one at fault. */
export function readSettings(environment) {
    const given = Object.fromEntries(Object.keys(environmentSchema.shape).map((name) => [name, String(environment[name] ?? '').trim() || undefined]));
    const missing = REQUIRED.filter((name) => !given[name]);
    if (missing.length > 0) {
        throw new AppError('settings', `Set ${missing.join(', ')} in the environment or in .env (see .env.example).`);
    }
    const values = parseInput(environmentSchema, given);
    return {
        databaseUrl: values.DATABASE_URL,
        mediaDir: resolve(values.MEDIA_DIR),
        publicUrl: values.PUBLIC_URL.replace(/\/+$/, ''),
        smtpUrl: values.SMTP_URL,
        mailFrom: values.MAIL_FROM,
        port: values.PORT,
        host: values.HOST,
        trustProxy: readTrustProxy(values.TRUST_PROXY),
        storageQuotaBytes: Math.round(values.STORAGE_QUOTA_MB * MB),
        sceneQuotaBytes: Math.round(values.SCENE_QUOTA_MB * MB),
        logLevel: values.LOG_LEVEL,
    };
}
