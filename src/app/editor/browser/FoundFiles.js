import {useMemo, useState} from 'react';
import {StyleSheet} from 'react-native';
import ImageOff from 'lucide-react-native/icons/image-off';
import {WEB_TYPES} from 'core/browser/fileTypes';
import {formatCount} from 'core/numbers';
import {ChipGroup, EmptyState, Notice, useLayout} from 'app/components';
import {CardGrid} from 'app/components/CardGrid';
import {FoundCard} from './FoundCard';
import {cardWidthFor} from './ImportCard';

function filtersFor(files) {
    const counts = Object.entries(WEB_TYPES).map(([value, label]) => [value, label, files.filter(({type}) => type === value).length]);
    return [[undefined, 'All', files.length], ...counts].flatMap(([value, label, count]) =>
        count > 0 ? {value, label: `${label} ${formatCount(count)}`} : [],
    );
}

/** The grid of what a `scan` from usePageScan has found. */
export function FoundFiles({scan: {files, isFull}, isSearching, imports}) {
    const layout = useLayout();
    const [wanted, setWanted] = useState();
    const filters = useMemo(() => filtersFor(files), [files]);
    const type = filters.find(({value}) => value === wanted)?.value;
    const shown = useMemo(() => files.filter((file) => !type || file.type === type), [files, type]);

    return (
        <>
            {files.length > 0 && <ChipGroup scroll label="Type" options={filters} value={type} onChange={setWanted} style={styles.filters} />}
            <CardGrid
                key={type}
                aboveFooter
                label="Files on this page"
                data={shown}
                cardWidth={cardWidthFor(layout)}
                renderCard={(file) => <FoundCard {...{file, imports}} />}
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
