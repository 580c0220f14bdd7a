import * as z from 'zod';
import {idField, textField, textLength, viewpointField} from '../fields.js';
import {LIMITS, MB} from '../limits.js';
import {titleField} from '../scene/schema.js';
import {cleanTag, cleanTags, tagsInText} from './tags.js';

export const SORTS = ['newest', 'collected'];
export const REPORT_REASONS = ['spam', 'offensive', 'copyright', 'other'];
export const PAGE_SIZE = 24;
export const SEARCH_LENGTH = 100;
export const COVER_SIZE = {width: 1200, height: 900};

const tagRules = z.array(z.string()).superRefine((tags, context) => {
    const refuse = (message) => context.addIssue({code: 'custom', message});
    const long = tags.find((tag) => textLength(tag) > LIMITS.tagLength);
    if (tags.length > LIMITS.tags) {
        refuse(`Use at most ${LIMITS.tags} tags`);
    } else if (long) {
        refuse(`A tag can have at most ${LIMITS.tagLength} characters: “${Array.from(long).slice(0, LIMITS.tagLength).join('')}…” is longer`);
    } else if (tags.some((tag) => tag.includes('\0'))) {
        refuse("A tag has a character that can't be stored");
    }
});

const listingFields = {
    title: titleField,
    description: textField('The description', {max: LIMITS.descriptionLength}).default(''),
    visibility: z.enum(['public', 'link'], {error: 'Visibility must be public or link'}),
};

/** The Publish form, where tags are typed as one line. */
export const listingFormSchema = z.object({...listingFields, allowRemix: z.boolean(), tags: z.string().transform(tagsInText).pipe(tagRules)});

export const publishSchema = z.object({
    sceneId: idField,
    ...listingFields,
    tags: z.array(z.string().max(200), {error: 'Tags must be a list of words'}).max(100).transform(cleanTags).pipe(tagRules).default([]),
    allowRemix: z.boolean().optional().describe('On at first. Left out when publishing again, it stays as it was.'),
    viewpoint: viewpointField.optional().describe("The opening view. Without it, the scene's own."),
    cover: z
        .base64()
        .max(1.5 * MB, 'The cover is too large')
        .optional()
        .describe("A JPEG or PNG. Without it, the scene's thumbnail."),
});

export const pageQuerySchema = z.object({cursor: z.string().max(4000).optional()});

export const feedQuerySchema = pageQuerySchema.extend({
    sort: z.preprocess((sort) => sort || undefined, z.enum(SORTS, {error: 'Sort must be newest or collected'}).default('newest')),
    q: textField('A search', {max: SEARCH_LENGTH}).default(''),
    tag: textField('A tag', {max: SEARCH_LENGTH}).transform(cleanTag).optional(),
    authorId: idField.optional(),
});

export const reportSchema = z.object({publicationId: idField, reason: z.enum(REPORT_REASONS, {error: 'Choose a reason'})});

export const remixSchema = z.object({sceneId: idField.describe('The id for the new scene. Sending it again makes no second copy.')});

export const decisionSchema = z.object({decision: z.enum(['restore', 'remove'])});

/** What a remix keeps of its source, as `remixedFrom` on its scene record. It names the scene, since a publication's id is its link. */
export const creditSchema = z.object({sceneId: idField, title: titleField, authorName: textField('The name', {min: 1, max: LIMITS.displayNameLength})});
