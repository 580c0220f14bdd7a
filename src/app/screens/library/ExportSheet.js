import {useCallback} from 'react';
import {messageOf} from 'core/errors';
import {Notice, Sheet, Skeleton} from 'app/components';
import {ExportOptions} from 'app/export/ExportOptions';
import {useServices} from 'app/providers/ServicesProvider';
import {useOpened} from 'app/providers/useOpened';

export function ExportSheet({summary: {id, title, thumbnail}, onClose}) {
    const {library, ports} = useServices();
    const {value: opened, error, retry} = useOpened(useCallback(() => library.open(id), [library, id]));
    return (
        <Sheet title="Export" subtitle={title} onClose={onClose}>
            {opened && <ExportOptions scene={opened.scene} readThumbnail={async () => thumbnail && ports.files.readBytes(thumbnail)} />}
            {error && <Notice tone="danger" message={messageOf(error)} action={{label: 'Try again', onPress: retry}} />}
            {!opened && !error && <Skeleton height={240} radius="card" />}
        </Sheet>
    );
}
