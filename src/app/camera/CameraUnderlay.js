import {useEffect, useState} from 'react';
import {findCameraAccess} from 'core/camera/access';
import {deviceViewOf} from 'stage/camera/deviceView';
import {usePorts} from 'app/providers/PortsProvider';
import {useFollowsDevice, useViewportActive} from 'app/viewport';
import {useCameraView} from './cameraView';

function Feed({stage}) {
    const {CameraFeed, motion} = usePorts();
    const {feed, set} = useCameraView(stage);
    const [hasPicture, setHasPicture] = useState(false);
    const isShown = useFollowsDevice(stage) && hasPicture;

    useEffect(() => {
        const {follow, release} = deviceViewOf(stage);
        const stop = motion.watch(follow);
        return () => {
            stop();
            release();
        };
    }, [stage, motion]);

    useEffect(() => {
        function show(seeThrough) {
            stage.setLook({seeThrough});
            set({isShown: seeThrough, isPlacing: false});
        }
        show(isShown);
        return () => show(false);
    }, [stage, isShown, set]);

    return <CameraFeed ref={feed} onShown={() => setHasPicture(true)} onError={() => set({access: 'failed'})} />;
}

/** The camera's picture, as a Viewport's underlay. Camera and sensors run only while the viewport is in sight. */
export function CameraUnderlay({stage}) {
    const ports = usePorts();
    const active = useViewportActive();
    const {access, isWanted, set} = useCameraView(stage);

    // It looks again whenever the view comes back, since the user may have been to Settings.
    useEffect(() => {
        let isCurrent = active;
        if (active) {
            findCameraAccess(ports, {mayAsk: isWanted})
                .catch(() => 'unsupported')
                .then((found) => isCurrent && set({access: found}));
        }
        return () => (isCurrent = false);
    }, [ports, active, isWanted, set]);

    return active && isWanted && access === 'granted' ? <Feed stage={stage} /> : null;
}
