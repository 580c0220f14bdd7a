import {useEffect, useImperativeHandle, useRef} from 'react';
import {useLatest} from 'app/components';
import {closeStream, openStream} from './browserCamera';
import {writeData} from './browserFiles';

const COVER = {position: 'absolute', width: '100%', height: '100%', objectFit: 'cover'};

async function record(stream, path, onEnd) {
    const recorder = new MediaRecorder(stream, {mimeType: 'video/mp4'});
    const next = (event) => new Promise((resolve) => recorder.addEventListener(event, resolve));
    const closed = next('dataavailable')
        .then(({data}) => writeData(path, data))
        .then(onEnd, onEnd);
    recorder.start();
    return {
        async stop() {
            recorder.stop();
            await closed;
        },
    };
}

/** @param {import('core/ports/camera').CameraFeedProps} props */
export function BrowserCameraFeed({ref, onShown, onError}) {
    const video = useRef(null);
    const latestOnError = useLatest(onError);
    useImperativeHandle(ref, () => ({record: (path, onEnd) => record(video.current.srcObject, path, onEnd)}), []);

    useEffect(() => {
        const element = video.current;
        const opening = openStream();
        opening.then(
            (stream) => (element.srcObject = stream),
            () => latestOnError.current(),
        );
        return () => opening.then(closeStream, () => {});
    }, [latestOnError]);

    return <video ref={video} title="Camera feed" autoPlay muted playsInline style={COVER} onPlaying={onShown} />;
}
