import Box from 'lucide-react-native/icons/box';
import FileArchive from 'lucide-react-native/icons/file-archive';
import {stopIfCancelled} from 'core/cancel';
import {writeArchive} from 'core/export/archive/writeArchive';
import {glbLosses} from 'core/export/glb/losses';
import {writeGlb} from 'core/export/glb/writeGlb';
import {glbSources} from 'stage/export/glbSources';
import {Card, ListRow, Notice} from 'app/components';
import {useServices} from 'app/providers/ServicesProvider';
import {useTheme} from 'app/theme';
import {FileTaskStatus} from './FileTaskStatus';
import {useFileTask} from './useFileTask';

const listed = (words) => [words.slice(0, -1).join(', '), words[words.length - 1]].filter(Boolean).join(' and ');

/** The two ways to export a scene. `readThumbnail` gives the JPEG that goes into an archive, if there is one. */
export function ExportOptions({scene, readThumbnail}) {
    const {assets, ports} = useServices();
    const {files, fonts, sharing} = ports;
    const {scheme} = useTheme();
    const exporting = useFileTask();
    const {leftOut, changed} = glbLosses(scene);

    const exportAs = (label, extension, type, write) => () =>
        exporting.run(label, async ({scratchPath: path, ...options}) => {
            try {
                // A copy, because the scene may be edited or synced meanwhile.
                await write(scene.fork(), path, options);
                stopIfCancelled(options.signal);
                await sharing.shareFile({path, type, name: `${scene.settings().title}.${extension}`});
            } finally {
                await files.remove(path);
            }
        });

    const exportGlb = exportAs('Making the GLB', 'glb', 'model/gltf-binary', (copy, to, options) =>
        writeGlb({scene: copy, to}, {files, ...glbSources(copy, {fonts, scheme, readStill: assets.loaderFor().still})}, options),
    );
    // Under any more exact type, some receivers add their own ending to the name.
    const exportArchive = exportAs('Packing the archive', 'scenelark', 'application/octet-stream', async (copy, to, options) =>
        writeArchive({entries: copy.entries(), thumbnail: await readThumbnail().catch(() => null), to}, {assets, files}, options),
    );

    const disabled = Boolean(exporting.task);
    return (
        <>
            <FileTaskStatus {...exporting} />
            <Card rows>
                <ListRow icon={Box} label="3D model (GLB)" hint="For Blender, game engines and other 3D programs." disabled={disabled} onPress={exportGlb} />
                <ListRow
                    icon={FileArchive}
                    label="Scenelark archive"
                    hint="The whole scene and its original files. It imports into any account."
                    disabled={disabled}
                    onPress={exportArchive}
                />
            </Card>
            <Notice message="What a GLB can’t carry" detail={[`It leaves out ${listed(leftOut)}.`, ...changed].join(' ')} />
        </>
    );
}
