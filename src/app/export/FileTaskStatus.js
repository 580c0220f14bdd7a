import {messageOf} from 'core/errors';
import {Button, Column, Notice, ProgressBar, Row, Text} from 'app/components';

/** The progress or failure of a useFileTask. */
export function FileTaskStatus({task, error, cancel, dismiss}) {
    if (!task) {
        return error ? <Notice tone="danger" message={messageOf(error)} detail={error.reason} onDismiss={dismiss} /> : null;
    }
    return (
        <Row>
            <Column gap={8} grow>
                <Text variant="label">{task.label}</Text>
                <ProgressBar label={task.label} value={task.progress} />
            </Column>
            <Button small variant="plain" label="Cancel" onPress={cancel} />
        </Row>
    );
}
