import {isGone} from './availability.js';

/** A scene's publication as its author sees it, even once unpublished. Null if it never had one. */
export const readOwnPublication = (api, sceneId, options) =>
    api.get(`/scenes/${sceneId}/publication`, options).catch((error) => (isGone(error) ? null : Promise.reject(error)));

/** Where a scene stands: 'unpublished', 'published', 'changed' (since it was published), 'underReview' or 'banned'. */
export function standingOf(publication, summary) {
    if (publication?.review === 'removed') {
        return 'banned';
    }
    if (!publication || publication.status === 'removed') {
        return 'unpublished';
    }
    if (publication.status === 'hidden') {
        return 'underReview';
    }
    return summary && (summary.syncState !== 'synced' || summary.version > publication.sceneVersion) ? 'changed' : 'published';
}

/** What the Publish form starts from: the scene's last listing, if it had one. */
export function listingOf(publication, sceneTitle) {
    const {title = sceneTitle, description = '', tags = [], visibility = 'public', allowRemix = true} = publication ?? {};
    return {title, description, tags, visibility, allowRemix};
}
