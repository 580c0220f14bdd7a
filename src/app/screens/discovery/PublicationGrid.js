import {CardGrid} from 'app/components/CardGrid';
import {ListEnd} from 'app/components/ListEnd';
import {LoadFailure} from 'app/components/LoadFailure';
import {PublicationCard} from './PublicationCard';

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
