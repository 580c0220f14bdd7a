export const KB = 1024;
export const MB = 1024 * KB;

export const LIMITS = {
    sceneObjects: 300,
    scenePoints: 500000,
    sceneRecordBytes: 32 * MB,
    sceneAssetBytes: 500 * MB,
    strokePoints: 5000,
    scriptBytes: 64 * KB,
    imageBytes: 20 * MB,
    modelBytes: 50 * MB,
    videoBytes: 200 * MB,
    titleLength: 60,
    displayNameLength: 30,
    descriptionLength: 500,
    tagLength: 20,
    tags: 5,
    reportsToHide: 5,
    motionSeconds: 60,
    motionHz: 30,
    recordingSeconds: 180,
    sessionSeats: 8,
    sessionHours: 12,
    sessionCodeLength: 6,
};
