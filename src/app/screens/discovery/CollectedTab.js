import {useEffect, useMemo, useState} from 'react';
import {useMutation} from '@tanstack/react-query';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Compass from 'lucide-react-native/icons/compass';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {searchListings} from 'core/discovery/search';
import {messageOf} from 'core/errors';
import {Button, Column, EmptyState, Notice, SearchField, useScreenFocused} from 'app/components';
import {CardGrid} from 'app/components/CardGrid';
import {LOCAL_SEARCH_MS, useSettled} from 'app/components/useSettled';
import {useServices} from 'app/providers/ServicesProvider';
import {useOnline} from 'app/store/useOnline';
import {CollectedCard} from './CollectedCard';
import {useCollected} from './useCollected';

const toListing = (item) => ({id: item.publication.id, title: item.publication.title ?? '', tags: item.publication.tags ?? [], item});

export function CollectedTab({onPlay, onOpen, onBrowse}) {
    const {collection} = useServices();
    const items = useCollected();
    const online = useOnline();
    const focused = useScreenFocused();
    const [typed, setTyped] = useState('');
    const search = useSettled(typed.trim(), LOCAL_SEARCH_MS);
    const shown = useMemo(() => searchListings(items.map(toListing), search), [items, search]);
    const {mutate: refresh, isPending, error, variables: pulled} = useMutation({mutationFn: collection.refresh});

    useEffect(() => {
        if (online && focused) {
            refresh(false);
        }
    }, [online, focused, refresh]);

    const header = (
        <Column>
            {items.length > 0 && <SearchField placeholder="Search collected scenes" value={typed} onChangeText={setTyped} />}
            {!online && <Notice icon={WifiOff} tone="warning" message="You’re offline" detail="Downloaded scenes still play." />}
            {online && error && (
                <Notice
                    tone="warning"
                    message="This list may be out of date"
                    detail={messageOf(error)}
                    action={{label: 'Try again', onPress: () => refresh(false)}}
                />
            )}
        </Column>
    );

    const empty =
        items.length > 0 ? (
            <EmptyState icon={SearchX} title="No matches" message="Nothing that you collected has that title or tag." />
        ) : (
            <EmptyState icon={Bookmark} title="Nothing collected yet" message="Scenes that you collect are kept here, and play offline.">
                <Button icon={Compass} label="Browse Discovery" onPress={() => onBrowse()} />
            </EmptyState>
        );

    return (
        <CardGrid
            label="Collected"
            data={shown}
            renderCard={({item}) => <CollectedCard {...{item, onPlay, onOpen}} />}
            loading={isPending && items.length === 0}
            refreshing={isPending && pulled}
            onRefresh={() => refresh(true)}
            {...{header, empty}}
        />
    );
}
