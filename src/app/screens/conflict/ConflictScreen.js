import {useState} from 'react';
import {keepPreviousData, useQuery} from '@tanstack/react-query';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {EmptyState, ErrorState, LoadingState, Screen, useAction, useToast} from 'app/components';
import {useServices} from 'app/providers/ServicesProvider';
import {useSceneSummary} from 'app/store/useSceneSummary';
import {ConflictChoices} from './ConflictChoices';
import {ConflictSides} from './ConflictSides';
import {createPictures} from './createPictures';

const OUTCOMES = {keepMine: 'Kept mine', keepOther: 'Kept the other side', merge: 'Merged both sides'};

export function ConflictScreen({sceneId, backLabel, onBack, onResolved}) {
    const {conflicts, ports} = useServices();
    const toast = useToast();
    const summary = useSceneSummary(sceneId);
    const [pictures] = useState(() => createPictures(ports.snapshots));
    // The two sides stay in sight while the screen slides away.
    const [outcome, setOutcome] = useState(null);
    const choosing = useAction(async (choice) => {
        const {version, mine, other, merge} = conflict;
        const kept = {keepMine: mine, keepOther: other, merge}[choice];
        const thumbnail = kept.deleted ? null : await pictures.thumbnailOf(kept.entries).catch(() => null);
        await conflicts.resolve(sceneId, {choice, version, thumbnail});
        setOutcome(choice);
        toast.show(OUTCOMES[choice]);
        onResolved({deleted: kept.deleted});
    });
    const chosen = outcome ?? choosing.input;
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

    const footer = conflict && <ConflictChoices onChoose={choosing.run} {...{conflict, chosen}} />;
    return (
        <Screen scroll title="Sync conflict" {...{backLabel, onBack, footer}}>
            {error && <ErrorState title="The two sides couldn’t be read" error={error} onRetry={refetch} />}
            {conflict === undefined && !error && <LoadingState />}
            {conflict === null && <EmptyState icon={CircleCheck} title="Nothing to choose" message="This scene has no conflict any more." />}
            {conflict && <ConflictSides key={conflict.version} {...{conflict, pictures}} />}
        </Screen>
    );
}
