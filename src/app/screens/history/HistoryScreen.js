import {SectionList, StyleSheet} from 'react-native';
import {keepPreviousData, useInfiniteQuery} from '@tanstack/react-query';
import {dayOf} from 'core/sync/times';
import {HISTORY_DAYS} from 'core/sync/wire';
import {Column, ErrorState, Screen, Text, useLayout} from 'app/components';
import {useServices} from 'app/providers/ServicesProvider';
import {useOnline} from 'app/store/useOnline';
import {useSceneSummary} from 'app/store/useSceneSummary';
import {RowSkeletons} from './RowSkeletons';
import {VersionRow} from './VersionRow';
import {isCurrent} from './versionWords';

function byDay(items) {
    const days = new Map();
    items.forEach((item) => days.set(dayOf(item.createdAt), [...(days.get(dayOf(item.createdAt)) ?? []), item]));
    return [...days].map(([key, data]) => ({key, data}));
}

export function HistoryScreen({sceneId, backLabel, onBack, onView}) {
    const {history} = useServices();
    const {insets} = useLayout();
    const summary = useSceneSummary(sceneId);
    const {data, error, isFetching, hasNextPage, fetchNextPage, refetch} = useInfiniteQuery({
        queryKey: ['history', sceneId, summary?.version, summary?.syncState, useOnline()],
        queryFn: ({pageParam}) => history.list(sceneId, pageParam),
        initialPageParam: undefined,
        getNextPageParam: (page) => page.cursor,
        placeholderData: keepPreviousData,
        gcTime: 0,
    });
    const scene = data?.pages[0].scene;

    const header = (
        <Column gap={4} style={!data && styles.spaced}>
            <Text role="heading" variant="title" numberOfLines={2}>
                {summary?.title ?? scene?.title}
            </Text>
            <Text tone="textMuted">{`Earlier versions are kept for ${HISTORY_DAYS} days. Tap one to look at it, restore it or copy it.`}</Text>
        </Column>
    );
    const failure = error && (
        <ErrorState title={error.code === 'offline' ? 'History needs a connection' : 'History couldn’t be loaded'} error={error} onRetry={refetch} />
    );

    return (
        <Screen title="History" {...{backLabel, onBack}}>
            <SectionList
                sections={byDay(data?.pages.flatMap((page) => page.items) ?? [])}
                keyExtractor={(item) => item.id}
                renderSectionHeader={({section}) => (
                    <Text role="heading" variant="section" tone="textMuted" style={styles.day}>
                        {section.key}
                    </Text>
                )}
                renderItem={({item, index, section}) => (
                    <VersionRow
                        {...{item, scene}}
                        first={index === 0}
                        last={index === section.data.length - 1}
                        onPress={() => onView({...item, current: isCurrent(item, scene)})}
                    />
                )}
                stickySectionHeadersEnabled={false}
                ListHeaderComponent={header}
                ListFooterComponent={failure ?? (data ? null : <RowSkeletons />)}
                onEndReached={() => hasNextPage && !isFetching && !error && fetchNextPage()}
                contentContainerStyle={[styles.list, {paddingBottom: 16 + insets.bottom}]}
            />
        </Screen>
    );
}

const styles = StyleSheet.create({
    list: {width: '100%', maxWidth: 600, alignSelf: 'center', padding: 16},
    spaced: {marginBottom: 20},
    day: {marginTop: 20, marginBottom: 8},
});
