import {useRef} from 'react';
import {StyleSheet} from 'react-native';
import {keepPreviousData, useMutation, useQuery} from '@tanstack/react-query';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {HISTORY_DAYS} from 'core/sync/wire';
import {Button, Column, EmptyState, ErrorState, LoadingState, Row, Screen, Text, useToast} from 'app/components';
import {usePorts} from 'app/providers/PortsProvider';
import {useServices} from 'app/providers/ServicesProvider';
import {useSceneSummary} from 'app/store/useSceneSummary';
import {MergeOffer} from './MergeOffer';
import {SideCard} from './SideCard';

const OUTCOMES = {keepMine: 'Kept mine', keepOther: 'Kept the other side', merge: 'Merged both sides'};

function storyOf({title, mine, other}, here, there) {
    if (other.deleted) {
        return ['Deleted there, edited here', `“${title}” was deleted on ${there}, but changed on ${here}.`];
    }
    if (mine.deleted) {
        return ['Deleted here, edited there', `“${title}” was deleted on ${here}, but changed on ${there}.`];
    }
    return ['Edited in two places', `“${title}” changed on ${here} and on ${there}.`];
}

function Choice({conflict, chosen, pictureRef, onChoose}) {
    const {kind} = usePorts().deviceInfo;
    const {mine, other, merge} = conflict;
    const [headline, story] = storyOf(conflict, `this ${kind}`, other.device?.name ?? 'another device');
    const stateOf = (choice) => ({busy: chosen === choice, disabled: Boolean(chosen)});
    return (
        <Column>
            <Column gap={4}>
                <Text role="heading" variant="title">
                    {headline}
                </Text>
                <Text tone="textMuted">{`${story} Choose what to keep.`}</Text>
            </Column>
            <Row gap={12} style={styles.sides}>
                <SideCard pictureRef={pictureRef} title="Mine" side={mine} deviceKind={kind} deviceName={`This ${kind}`} />
                <SideCard
                    pictureRef={pictureRef}
                    title="Other"
                    side={other}
                    deviceKind={other.device?.kind}
                    deviceName={other.device?.name ?? 'Another device'}
                />
            </Row>
            <Row gap={12}>
                <Button grow variant="secondary" label="Keep mine" onPress={() => onChoose('keepMine')} {...stateOf('keepMine')} />
                <Button grow variant="secondary" label="Keep other" onPress={() => onChoose('keepOther')} {...stateOf('keepOther')} />
            </Row>
            {merge && (
                <MergeOffer merge={merge} changeCount={mine.changes.length + other.changes.length} onMerge={() => onChoose('merge')} {...stateOf('merge')} />
            )}
            <Text variant="label" weight={400} tone="textMuted" center>
                {merge
                    ? `What you don’t keep stays in History for ${HISTORY_DAYS} days.`
                    : `If the scene goes, its edits stay in Recently deleted for ${HISTORY_DAYS} days.`}
            </Text>
        </Column>
    );
}

export function ConflictScreen({sceneId, backLabel, onBack, onResolved}) {
    const {conflicts} = useServices();
    const toast = useToast();
    const summary = useSceneSummary(sceneId);
    const takePicture = useRef(null);
    const choosing = useMutation({
        async mutationFn({choice, version, kept}) {
            const thumbnail = kept.deleted ? null : await takePicture.current?.(kept.entries).catch(() => null);
            await conflicts.resolve(sceneId, {choice, version, thumbnail});
        },
        onSuccess(_result, {choice, kept}) {
            toast.show(OUTCOMES[choice]);
            onResolved({deleted: kept.deleted});
        },
        onError: toast.error,
    });
    const chosen = choosing.isPending || choosing.isSuccess ? choosing.variables.choice : null;
    const {
        data: conflict,
        error,
        refetch,
    } = useQuery({
        queryKey: ['conflict', sceneId, summary?.conflictVersion],
        queryFn: () => conflicts.read(sceneId),
        enabled: Boolean(summary) && !chosen,
        placeholderData: keepPreviousData,
        structuralSharing: false,
        gcTime: 0,
    });

    function choose(choice) {
        const {version, mine, other, merge} = conflict;
        choosing.mutate({choice, version, kept: {keepMine: mine, keepOther: other, merge}[choice]});
    }

    return (
        <Screen scroll title="Sync conflict" {...{backLabel, onBack}}>
            {error && <ErrorState title="The two sides couldn’t be read" error={error} onRetry={refetch} />}
            {conflict === undefined && !error && <LoadingState />}
            {conflict === null && <EmptyState icon={CircleCheck} title="Nothing to choose" message="This scene has no conflict any more." />}
            {conflict && <Choice key={conflict.version} conflict={conflict} chosen={chosen} pictureRef={takePicture} onChoose={choose} />}
        </Screen>
    );
}

const styles = StyleSheet.create({sides: {alignItems: 'stretch'}});
