import {useEffect, useState} from 'react';
import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import {Button, Column, Notice, Row, Text, useAction, useToast} from 'app/components';
import {usePorts} from 'app/providers/PortsProvider';

/** Save and Share for a finished video, or Share alone when the gallery is closed to us. */
export function VideoActions({video: {path, lostFootage, lostSound}, name, stacked, onKept}) {
    const {gallery, sharing} = usePorts();
    const toast = useToast();
    const [isDenied, setDenied] = useState(false);
    useEffect(() => {
        gallery.isDenied().then((denied) => denied && setDenied(true), toast.error);
    }, [gallery, toast]);

    const save = useAction(async () => {
        if (await gallery.saveVideo(path)) {
            onKept();
            toast.show('Saved to your gallery');
        } else {
            setDenied(true);
        }
    });
    const share = useAction(async () => (await sharing.shareFile({path, name, type: 'video/mp4'})) && onKept());

    const Buttons = stacked ? Column : Row;
    return (
        <>
            {lostFootage && <Notice tone="warning" message="The camera’s picture was cut off" detail="The video shows the backdrop in its place." />}
            {lostSound && <Notice tone="warning" message="This device couldn’t add a video’s sound" />}
            {isDenied && (
                <Text center variant="label" weight={400} tone="textMuted">
                    To save videos too, allow access to photos in Settings.
                </Text>
            )}
            <Buttons gap={8}>
                {!isDenied && (
                    <Button grow={!stacked} variant="secondary" icon={Download} label="Save to gallery" busy={save.busy} onPress={() => save.run()} />
                )}
                <Button grow={!stacked} icon={Share} label="Share" busy={share.busy} onPress={() => share.run()} />
            </Buttons>
        </>
    );
}
