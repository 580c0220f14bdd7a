import {noLongerAvailable} from '../../src/core/discovery/availability.js';
import {PAGE_SIZE} from '../../src/core/discovery/schema.js';

// An item of `state.publications` is its listing, with its snapshot's `entries`, `withdrawn`, and `collectors` and `reports` by user.

function statusOf({scenes}, {sceneId, sceneVersion, withdrawn, review}) {
    const later = scenes.get(sceneId)?.versions.slice(sceneVersion);
    if (withdrawn || review === 'removed' || !later || later.some(({deleted}) => deleted)) {
        return 'removed';
    }
    return review === 'pending' ? 'hidden' : 'live';
}

export function listingOf(state, publication, user) {
    const {entries, collectors, reports, withdrawn, ...listing} = publication;
    return {...listing, status: statusOf(state, publication), collectCount: collectors.size, collected: collectors.has(user?.id)};
}

/** Newest first. */
export const listingsFor = (state, user) => [...state.publications.values()].reverse().map((publication) => listingOf(state, publication, user));

export const isListed = ({status, visibility}) => status === 'live' && visibility === 'public';

export function findPublication(state, id, user) {
    const publication = state.publications.get(id);
    const status = publication && statusOf(state, publication);
    if (status !== 'live' && !(status === 'hidden' && (publication.author.id === user?.id || user?.role === 'moderator'))) {
        throw noLongerAvailable();
    }
    return publication;
}

export function pageOf(items, {cursor}) {
    const end = Number(cursor ?? 0) + PAGE_SIZE;
    return {items: items.slice(end - PAGE_SIZE, end), cursor: end < items.length ? String(end) : null};
}
