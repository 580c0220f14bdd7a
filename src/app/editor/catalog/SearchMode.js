import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Box from 'lucide-react-native/icons/box';
import PackageOpen from 'lucide-react-native/icons/package-open';
import SearchX from 'lucide-react-native/icons/search-x';
import {CATALOG_TYPES, QUERY_LENGTH, filePathOf, previewPathOf} from 'core/catalog/wire';
import {countOf} from 'core/numbers';
import {Button, EmptyState, Screen, SearchField, Segmented, useBackButton, useLayout} from 'app/components';
import {CardGrid} from 'app/components/CardGrid';
import {ListEnd} from 'app/components/ListEnd';
import {LoadFailure} from 'app/components/LoadFailure';
import {useSettled} from 'app/components/useSettled';
import {usePorts} from 'app/providers/PortsProvider';
import {useOnline} from 'app/store/useOnline';
import {usePagedList} from 'app/store/usePagedList';
import {useEditor} from '../hooks';
import {ImportCard, useImportCardWidth} from '../media/ImportCard';
import {ImportStatus} from '../media/ImportStatus';
import {WORKS_OFFLINE, useImports} from '../media/useImports';
import {ItemSheet} from './ItemSheet';

const FILTERS = [{value: undefined, label: 'All'}, ...Object.entries(CATALOG_TYPES).map(([value, {plural}]) => ({value, label: plural}))];

function NothingFound({q, type, onShowAll}) {
    if (!q && !type) {
        return (
            <EmptyState
                icon={PackageOpen}
                title="The catalog is empty"
                message="Whoever runs this server fills it. You can still add from the Browser and from Files."
            />
        );
    }
    return (
        <EmptyState icon={SearchX} title="Nothing found" message="Try a simpler word, such as “tree” or “chair”, or another type.">
            <Button variant="secondary" label="Show everything" onPress={onShowAll} />
        </EmptyState>
    );
}

/** Search & Import. It stays open, so that a whole room can be furnished in one visit. */
export function SearchMode() {
    const {leaveMode} = useEditor();
    const {api, serverUrl} = usePorts();
    const layout = useLayout();
    const cardWidth = useImportCardWidth();
    const imports = useImports();
    const isOnline = useOnline();
    const [{typed, type}, setSearch] = useState({typed: ''});
    const [detailed, setDetailed] = useState(null);
    const q = useSettled(typed.trim());
    const list = usePagedList('/catalog/search', {q, type});
    const error = isOnline ? list.error : {code: 'offline'};
    const items = isOnline ? list.items : [];
    const hasFooter = imports.count > 0 && !layout.short;
    useBackButton(leaveMode);

    const previewOf = (item) => ({uri: `${serverUrl}${previewPathOf(item.id)}`, fit: item.type === 'video' ? 'cover' : 'contain', icon: Box});
    const add = ({id, title, bytes, url}) =>
        imports.add(id, {name: title, size: bytes, sourceUrl: url, copyTo: (to, options) => api.download(filePathOf(id), {...options, to})});
    const renderCard = (item) => (
        <ImportCard
            title={item.title}
            caption={CATALOG_TYPES[item.type].noun}
            preview={previewOf(item)}
            state={imports.stateOf(item.id)}
            onPress={() => add(item)}
            onDetails={() => setDetailed(item)}
        />
    );

    return (
        <Screen
            title="Search & Import"
            backLabel="Scene"
            onBack={leaveMode}
            actions={imports.count > 0 && layout.short && <Button small label={`See ${imports.count} new`} onPress={leaveMode} />}
            footer={hasFooter && <Button label={`See ${countOf(imports.count, 'new object')}`} onPress={leaveMode} />}>
            <View style={[styles.controls, layout.wide && styles.sideBySide]}>
                <SearchField
                    placeholder="Search the catalog"
                    maxLength={QUERY_LENGTH}
                    value={typed}
                    onChangeText={(text) => setSearch({typed: text, type})}
                    style={layout.wide && styles.field}
                />
                <Segmented
                    label="Type"
                    options={FILTERS}
                    value={type}
                    onChange={(next) => setSearch({typed, type: next})}
                    style={layout.wide && styles.filters}
                />
            </View>
            <CardGrid
                key={`${type} ${q}`}
                label="Results"
                data={items}
                cardWidth={cardWidth}
                renderCard={renderCard}
                loading={list.loading && !error}
                empty={
                    error ? (
                        <LoadFailure what="Search" meanwhile={WORKS_OFFLINE} error={error} onRetry={list.retry} />
                    ) : (
                        <NothingFound {...{q, type}} onShowAll={() => setSearch({typed: ''})} />
                    )
                }
                footer={items.length > 0 ? <ListEnd list={list} /> : null}
                aboveFooter={hasFooter}
                onEndReached={list.showMore}
            />
            <ImportStatus aboveFooter={hasFooter} />
            {detailed && (
                <ItemSheet
                    item={detailed}
                    preview={previewOf(detailed)}
                    onAdd={() => add(detailed)}
                    onSearch={(tag) => setSearch({typed: tag})}
                    onClose={() => setDetailed(null)}
                />
            )}
        </Screen>
    );
}

SearchMode.coversScene = true;

const styles = StyleSheet.create({
    controls: {paddingHorizontal: 16, paddingTop: 12, paddingBottom: 4, gap: 8},
    sideBySide: {flexDirection: 'row', gap: 12},
    field: {flex: 1},
    filters: {width: 340},
});
