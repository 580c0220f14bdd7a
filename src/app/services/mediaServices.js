import {openAssetLibrary} from 'core/media/library';

export async function openMediaServices({userId, ports, repositories, onClose}) {
    const assets = await openAssetLibrary({userId, ports, repository: repositories.assets});
    onClose(assets.close);
    return {assets};
}
