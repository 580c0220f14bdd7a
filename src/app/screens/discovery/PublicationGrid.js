import {messageOf} from 'core/errors';
import {LoadingState, Notice} from 'app/components';
import {CardGrid} from 'app/components/CardGrid';
import {LoadFailure} from './LoadFailure';
import {PublicationCard} from './PublicationCard';

export function ListEnd({list}) {
    if (list.error) {
        return <Notice tone="warning" message={messageOf(list.error)} action={{label: 'Try again', onPress: list.retry}} />;
    }
    return list.hasMore ? <LoadingState /> : null;
}

/** Shows a `list` from usePublications, in each of its states. */
export function PublicationGrid({label, list, header, empty, captionOf, onOpen}) {
    return (
        <CardGrid
            data={list.items}
            renderCard={(publication) => <PublicationCard caption={captionOf?.(publication)} {...{publication, onOpen}} />}
            loading={list.loading}
            empty={list.error ? <LoadFailure what={label} error={list.error} onRetry={list.retry} /> : empty}
            footer={list.items.length > 0 ? <ListEnd list={list} /> : null}
            refreshing={list.refreshing}
            onRefresh={list.refresh}
            onEndReached={list.showMore}
            {...{label, header}}
        />
    );
}
