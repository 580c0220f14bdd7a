import {useEffect, useState} from 'react';
import {keepPreviousData, replaceEqualDeep} from '@tanstack/react-query';
import {useScreenFocused, useToast} from 'app/components';
import {useServices} from 'app/providers/ServicesProvider';
import {useLibraryQuery} from 'app/store/useLibraryQuery';

const PAGE = 30;
const REFRESH_MS = 60000;

/** An unchanged scene stays the same object wherever it moves in the list, so its card isn't rendered again. */
function shareById(before, now) {
    if (replaceEqualDeep(before, now) === before) {
        return before;
    }
    const known = new Map(before?.scenes.map((scene) => [scene.id, scene]));
    return {...now, scenes: now.scenes.map((scene) => replaceEqualDeep(known.get(scene.id), scene))};
}

/** The Library's cards, a page at a time. It rests while another screen covers it, so autosave never redraws it. */
export function useSceneList({search, sort}) {
    const {sync} = useServices();
    const toast = useToast();
    const focused = useScreenFocused();
    const [{limit, ...listed}, setReach] = useState({search, sort, limit: PAGE});
    if (listed.search !== search || listed.sort !== sort) {
        setReach({search, sort, limit: PAGE});
    }
    const [now, setNow] = useState(Date.now);
    const [pullFailure, setPullFailure] = useState(null);
    const [refreshing, setRefreshing] = useState(false);

    const read = async ({library}) => ({scenes: await library.list({search, sort, limit}), everPulled: await library.everPulled(), search});
    const {data, error, refetch} = useLibraryQuery(['list', search, sort, limit], read, {
        enabled: focused,
        placeholderData: keepPreviousData,
        structuralSharing: shareById,
    });

    useEffect(() => {
        if (!focused) {
            return undefined;
        }
        function tick() {
            setNow(Date.now());
            sync.pull().catch(setPullFailure);
        }
        const clock = setInterval(tick, REFRESH_MS);
        tick();
        return () => clearInterval(clock);
    }, [focused, sync]);

    async function refresh() {
        setRefreshing(true);
        await sync.retryAll().catch(toast.error);
        await refetch();
        setRefreshing(false);
    }

    // A device that has never heard from the server can't tell that there are no scenes.
    const hasNone = data?.scenes.length === 0 && !data.search;
    const unknown = !data || (hasNone && !data.everPulled);
    const failure = error ?? (unknown && data ? pullFailure : null);
    return {
        scenes: data?.scenes,
        loading: unknown && !failure,
        isBare: hasNone && !unknown && !failure,
        failure,
        now,
        refreshing,
        refresh,
        showMore: () => data?.scenes.length === limit && setReach({search, sort, limit: 2 * limit}),
    };
}
