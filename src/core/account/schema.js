import * as z from 'zod';
import {idField, textField, textLength} from '../fields.js';
import {LIMITS} from '../limits.js';

export const PASSWORD_LENGTH = {min: 8, max: 256};
export const RESET_CODE = {digits: 6, minutes: 15};
export const DEVICE_NAME_LENGTH = 60;
const DEVICE_KINDS = ['phone', 'tablet', 'headset', 'other'];
export const ROLES = ['member', 'moderator'];

const BAD_EMAIL = 'Enter an e-mail like name@example.com';

export const emailField = z
    .string('Enter your e-mail')
    .trim()
    .toLowerCase()
    .normalize()
    .min(1, 'Enter your e-mail')
    .max(254, {error: BAD_EMAIL, abort: true})
    .regex(/^[^\s@<>(),;:"\\]+@[^\s@<>(),;:"\\.]+(\.[^\s@<>(),;:"\\.]+)+$/, BAD_EMAIL)
    .refine((email) => Array.from(email).every((character) => character > ' '), BAD_EMAIL);

// Keyboards differ in how they compose accents, so a password is compared in one normal form.
const passwordField = z
    .string('Enter your password')
    .normalize('NFKC')
    .refine((password) => textLength(password) <= PASSWORD_LENGTH.max, `A password can have at most ${PASSWORD_LENGTH.max} characters`);

const knownPasswordField = passwordField.min(1, 'Enter your password');

const newPasswordField = passwordField
    .refine((password) => textLength(password) >= PASSWORD_LENGTH.min, `Use at least ${PASSWORD_LENGTH.min} characters`)
    .describe(`${PASSWORD_LENGTH.min} to ${PASSWORD_LENGTH.max} characters`);

const displayNameField = textField('Display name', {min: 1, max: LIMITS.displayNameLength});

const BAD_CODE = `Enter the ${RESET_CODE.digits} digits from the e-mail`;

const resetCodeField = z
    .string(BAD_CODE)
    .normalize('NFKC')
    .overwrite((code) => code.replace(/[\s-]/g, ''))
    .regex(new RegExp(`^\\d{${RESET_CODE.digits}}$`), BAD_CODE);

const deviceField = z
    .object({
        kind: z.enum(DEVICE_KINDS).catch('other').describe('A kind that the server does not know counts as `other`'),
        name: textField('Device name', {min: 1, max: DEVICE_NAME_LENGTH}),
    })
    .optional();

const recoveryKeyField = z.hex().length(64).describe('A secret that the account’s id was made from');

const formerAccountField = z
    .object({recoveryKey: recoveryKeyField, createdAt: z.iso.datetime()})
    .describe('The account with this e-mail that the device last had. If a restored backup lost it, the new one gets its id.')
    .optional();

export const signInSchema = z.object({email: emailField, password: knownPasswordField, device: deviceField});
export const signUpSchema = z.object({
    displayName: displayNameField,
    email: emailField,
    password: newPasswordField,
    device: deviceField,
    formerAccount: formerAccountField,
});
export const refreshSchema = z.object({refreshToken: z.string()});
export const resetRequestSchema = z.object({email: emailField});
export const resetSchema = z.object({email: emailField, code: resetCodeField, password: newPasswordField, device: deviceField});
export const profileSchema = z.object({displayName: displayNameField});
export const passwordChangeSchema = z.object({currentPassword: knownPasswordField, newPassword: newPasswordField});
export const accountDeletionSchema = z.object({password: knownPasswordField});

export const userSchema = z.object({
    id: idField,
    email: z.string(),
    displayName: z.string(),
    role: z.enum(ROLES),
    createdAt: z.iso.datetime(),
    recoveryKey: recoveryKeyField,
});
export const tokensSchema = z.object({accessToken: z.string(), refreshToken: z.string()});
export const signedInSchema = tokensSchema.extend({user: userSchema});

export const deviceSchema = z.object({
    id: idField,
    kind: z.enum(DEVICE_KINDS),
    name: z.string(),
    createdAt: z.iso.datetime().describe('When it signed in'),
    lastSyncAt: z.iso.datetime().nullable(),
    current: z.boolean().describe('Whether it is the caller'),
});
