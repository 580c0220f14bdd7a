/**
 * Whether a scene can be shown over the camera: 'unsupported', 'denied' or 'granted', or 'unasked' without `mayAsk`.
 * Nobody is asked for a camera that their device couldn't use.
 */
export async function findCameraAccess({camera, motion}, {mayAsk}) {
    const access = await camera.access();
    if (access === 'denied') {
        return access;
    }
    if (access === 'missing' || !(await motion.isAvailable())) {
        return 'unsupported';
    }
    if (access === 'unasked' && mayAsk) {
        return (await camera.request()) ? 'granted' : 'denied';
    }
    return access;
}
