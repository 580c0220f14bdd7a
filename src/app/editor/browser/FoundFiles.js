import {useMemo, useState} from 'react';
import {StyleSheet} from 'react-native';
import Box from 'lucide-react-native/icons/box';
import ImageOff from 'lucide-react-native/icons/image-off';
import {WEB_TYPES} from 'core/browser/fileTypes';
import {pickWebFile} from 'core/browser/webImport';
import {formatCount} from 'core/numbers';
import {ChipGroup, EmptyState, Notice, useLayout} from 'app/components';
import {CardGrid} from 'app/components/CardGrid';
import {usePorts} from 'app/providers/PortsProvider';
import {ImportCard, cardWidthFor} from './ImportCard';

function filtersFor(files) {
    const counts = Object.entries(WEB_TYPES).map(([value, label]) => [value, label, files.filter(({type}) => type === value).length]);
    return [[undefined, 'All', files.length], ...counts].flatMap(([value, label, count]) =>
        count > 0 ? {value, label: `${label} ${formatCount(count)}`} : [],
    );
}

/** The grid of what a `scan` from usePageScan has found. */
export function FoundFiles({scan: {files, isFull}, isSearching, imports}) {
    const {webFiles} = usePorts();
    const layout = useLayout();
    const [wanted, setWanted] = useState();
    const filters = useMemo(() => filtersFor(files), [files]);
    const type = filters.find(({value}) => value === wanted)?.value;
    const shown = useMemo(() => files.filter((file) => !type || file.type === type), [files, type]);

    const renderCard = (file) => (
        <ImportCard
            title={file.name}
            caption={WEB_TYPES[file.type]}
            previewUri={file.preview ?? (file.type !== 'glb' && file.id)}
            icon={file.type === 'glb' ? Box : ImageOff}
            state={imports.stateOf(file.id)}
            onPress={() => imports.add(file.id, pickWebFile(webFiles, file))}
        />
    );
    return (
        <>
            {files.length > 0 && <ChipGroup scroll label="Type" options={filters} value={type} onChange={setWanted} style={styles.filters} />}
            <CardGrid
                key={type}
                aboveFooter
                label="Files on this page"
                data={shown}
                cardWidth={cardWidthFor(layout)}
                renderCard={renderCard}
                loading={isSearching && files.length === 0}
                empty={
                    <EmptyState
                        icon={ImageOff}
                        title="Nothing to take here"
                        message="This page has no PNG, JPG, GIF, WebP or GLB. Some pages load more as you scroll."
                    />
                }
                footer={isFull ? <Notice message="This page has more files than can be listed" /> : null}
            />
        </>
    );
}

const styles = StyleSheet.create({filters: {paddingHorizontal: 16}});
