import {shortDate, timesCollected} from 'core/discovery/wording';
import {Notice} from 'app/components';

const NOTICES = {
    published: ({visibility, publishedAt, collectCount}) => ({
        tone: 'success',
        message: visibility === 'link' ? 'Published by link' : 'Published in Discovery',
        detail: `${shortDate(publishedAt)} · ${timesCollected(collectCount)}`,
    }),
    changed: () => ({
        tone: 'warning',
        message: 'This scene has changed since you published it',
        detail: 'Publish again to show the changes. The link and collect count stay.',
    }),
    underReview: () => ({
        tone: 'warning',
        message: 'Under review',
        detail: 'Several people reported this scene, so it is hidden until a moderator has looked at it. Publishing again doesn’t change that.',
    }),
    banned: () => ({tone: 'danger', message: 'Removed by a moderator', detail: 'This scene can’t be published again. It is still yours to edit and play.'}),
};

/** Says where a publication stands (see core/discovery/publishing). An unpublished scene needs no notice. */
export const StandingNotice = ({standing, publication}) => (NOTICES[standing] ? <Notice {...NOTICES[standing](publication)} /> : null);
