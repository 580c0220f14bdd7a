import {useEffect, useRef} from 'react';

const FILL = {width: '100%', height: '100%', objectFit: 'fill'};

/** @param {import('core/ports/pictures').VideoViewProps} props */
export function VideoView({uri, loop, muted, paused, startAt, onTime, onShown, onError}) {
    const ref = useRef(null);

    useEffect(() => {
        const video = ref.current;
        if (paused) {
            video.pause();
            return undefined;
        }
        const unmute = () => (video.muted = muted);
        video.play().catch((error) => {
            // A browser allows sound only after a touch.
            if (error.name === 'NotAllowedError' && !video.muted) {
                video.muted = true;
                video.play().catch(() => {});
                window.addEventListener('pointerup', unmute, {once: true});
            }
        });
        return () => window.removeEventListener('pointerup', unmute);
    }, [paused, muted, loop]);

    function begin({currentTarget: video}) {
        // A browser that lacks the video's codec still plays its sound, without an error.
        if (video.videoWidth === 0) {
            onError();
        }
        video.currentTime = startAt();
    }

    return (
        <video
            ref={ref}
            src={uri}
            loop={loop}
            muted={muted}
            playsInline
            disablePictureInPicture
            style={FILL}
            onLoadedMetadata={begin}
            onLoadedData={onShown}
            onTimeUpdate={(event) => onTime(event.currentTarget.currentTime)}
            onError={onError}
        />
    );
}
