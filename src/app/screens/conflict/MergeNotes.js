import {Notice} from 'app/components';

const MOST_NAMED = 12;

function asList(lines) {
    const rest = lines.length > MOST_NAMED ? [`and ${lines.length - MOST_NAMED} more`] : [];
    return [...lines.slice(0, MOST_NAMED).map((line) => line[0].toUpperCase() + line.slice(1)), ...rest].join('\n');
}

/** What merging would decide, or why it can't be done. */
export function MergeNotes({merge: {refusal, clashes, rescued}}) {
    if (refusal) {
        return <Notice message="These two can’t be merged" detail={`${refusal}.`} />;
    }
    return (
        <>
            {clashes.length > 0 && <Notice tone="warning" message="Changed on both sides. In a merge, mine wins:" detail={asList(clashes)} />}
            {rescued.length > 0 && <Notice message="Deleted on one side and edited on the other. A merge keeps:" detail={asList(rescued)} />}
        </>
    );
}
