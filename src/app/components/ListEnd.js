import {messageOf} from 'core/errors';
import {Notice} from './Notice';
import {LoadingState} from './States';

/** The foot of a `list` from usePagedList, while its next page loads or after that failed. */
export function ListEnd({list}) {
    if (list.error) {
        return <Notice tone="warning" message={messageOf(list.error)} action={{label: 'Try again', onPress: list.retry}} />;
    }
    return list.hasMore ? <LoadingState /> : null;
}
