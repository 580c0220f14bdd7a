import {useMemo} from 'react';
import {keepPreviousData, useInfiniteQuery} from '@tanstack/react-query';
import {HISTORY_DAYS} from 'core/sync/wire';
import {Column, Screen, Text} from 'app/components';
import {LoadFailure} from 'app/components/LoadFailure';
import {useServices} from 'app/providers/ServicesProvider';
import {useRetryOnReconnect} from 'app/store/useRetryOnReconnect';
import {useSceneSummary} from 'app/store/useSceneSummary';
import {DayList} from './DayList';
import {VersionRow} from './VersionRow';

export function HistoryScreen({sceneId, backLabel, onBack, onView}) {
    const {history} = useServices();
    const summary = useSceneSummary(sceneId);
    const versions = useInfiniteQuery({
        queryKey: ['history', sceneId, summary?.version, summary?.syncState],
        queryFn: ({pageParam}) => history.list(sceneId, pageParam),
        getNextPageParam: (page) => page.cursor,
        placeholderData: keepPreviousData,
        gcTime: 0,
    });
    useRetryOnReconnect(versions);
    const {data, error, isFetching, hasNextPage} = versions;
    const items = useMemo(() => data?.pages.flatMap((page) => page.items) ?? [], [data]);
    const scene = data?.pages[0].scene;

    const header = (
        <Column gap={4}>
            <Text role="heading" variant="title" numberOfLines={2}>
                {summary?.title ?? scene?.title}
            </Text>
            <Text tone="textMuted">{`Earlier versions are kept for ${HISTORY_DAYS} days. Tap one to look at it, restore it or copy it.`}</Text>
        </Column>
    );
    const failure = error && <LoadFailure what="History" error={error} onRetry={versions.refetch} />;

    return (
        <Screen scroll={failure && !data} title="History" {...{backLabel, onBack}}>
            {failure && !data ? (
                failure
            ) : (
                <DayList
                    timeField="createdAt"
                    renderRow={(item) => <VersionRow {...{item, scene, onView}} />}
                    footer={failure}
                    loading={!error && (!data || hasNextPage)}
                    onEndReached={() => hasNextPage && !isFetching && !error && versions.fetchNextPage()}
                    {...{items, header}}
                />
            )}
        </Screen>
    );
}
