import {useMemo, useState} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import ImageOff from 'lucide-react-native/icons/image-off';
import {WEB_TYPES} from 'core/browser/fileTypes';
import {formatCount} from 'core/numbers';
import {ChipGroup, EmptyState, Notice, Rise, SheetContent, useLayout} from 'app/components';
import {CardGrid} from 'app/components/CardGrid';
import {makeStyles} from 'app/theme';
import {useImportCardWidth} from '../media/ImportCard';
import {FoundCard} from './FoundCard';

function filtersFor(files) {
    const counts = Object.entries(WEB_TYPES).map(([value, label]) => [value, label, files.filter(({type}) => type === value).length]);
    return [[undefined, 'All', files.length], ...counts].flatMap(([value, label, count]) =>
        count > 0 ? {value, label: `${label} ${formatCount(count)}`} : [],
    );
}

/** What a `scan` from usePageScan has found, on a sheet over the page. */
export function FoundFiles({scan: {files, isFull}, isSearching, imports, aboveFooter, onClose}) {
    const styles = useStyles();
    const {short} = useLayout();
    const cardWidth = useImportCardWidth();
    const [wanted, setWanted] = useState();
    const filters = useMemo(() => filtersFor(files), [files]);
    const type = filters.find(({value}) => value === wanted)?.value;
    const shown = useMemo(() => files.filter((file) => !type || file.type === type), [files, type]);
    const subtitle = imports.count > 0 ? `${imports.count} added` : 'Tap to add';
    const chips = files.length > 0 && <ChipGroup scroll label="Type" options={filters} value={type} onChange={setWanted} style={styles.filters} />;

    return (
        <View style={styles.scrim}>
            <Pressable aria-hidden accessible={false} onPress={onClose} style={StyleSheet.absoluteFill} />
            <Rise role="region" aria-label="On this page" style={[styles.sheet, short && styles.tallSheet]}>
                <SheetContent
                    scroll={false}
                    title="On this page"
                    subtitle={!short && subtitle}
                    actions={short && <View style={styles.besideTitle}>{chips}</View>}
                    onClose={onClose}>
                    {!short && chips}
                    <CardGrid
                        key={type}
                        aboveFooter={aboveFooter}
                        label="Files on this page"
                        data={shown}
                        cardWidth={cardWidth}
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
                </SheetContent>
            </Rise>
        </View>
    );
}

const useStyles = makeStyles(({colors, radius}) => ({
    scrim: {position: 'absolute', inset: 0, justifyContent: 'flex-end', backgroundColor: colors.scrim},
    sheet: {height: '92%', paddingTop: 8, borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet, backgroundColor: colors.background},
    tallSheet: {height: '100%', paddingTop: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0},
    filters: {paddingHorizontal: 16},
    besideTitle: {maxWidth: '60%'},
}));
