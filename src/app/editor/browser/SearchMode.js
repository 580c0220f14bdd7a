import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import PackageOpen from 'lucide-react-native/icons/package-open';
import SearchX from 'lucide-react-native/icons/search-x';
import {CATALOG_TYPES, QUERY_LENGTH} from 'core/catalog/wire';
import {countOf} from 'core/numbers';
import {Button, EmptyState, Screen, SearchField, Segmented, useBackButton, useLayout} from 'app/components';
import {CardGrid} from 'app/components/CardGrid';
import {useSettled} from 'app/components/useSettled';
import {LoadFailure} from 'app/screens/discovery/LoadFailure';
import {ListEnd} from 'app/screens/discovery/PublicationGrid';
import {useOnline} from 'app/store/useOnline';
import {usePagedList} from 'app/store/usePagedList';
import {useEditor} from '../hooks';
import {CatalogCard} from './CatalogCard';
import {cardWidthFor} from './ImportCard';
import {ImportStatus} from './ImportStatus';
import {useImports} from './useImports';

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
    const layout = useLayout();
    const imports = useImports();
    const isOnline = useOnline();
    const [{typed, type}, setSearch] = useState({typed: ''});
    const q = useSettled(typed.trim());
    const list = usePagedList('/catalog/search', {q, type});
    const error = isOnline ? list.error : {code: 'offline'};
    const items = isOnline ? list.items : [];
    const hasFooter = imports.count > 0;
    useBackButton(leaveMode);

    return (
        <Screen
            title="Search & Import"
            backLabel="Scene"
            onBack={leaveMode}
            footer={hasFooter && <Button label={`See ${countOf(imports.count, 'new object')}`} onPress={leaveMode} />}>
            <View style={[styles.controls, layout.wide && styles.sideBySide]}>
                <SearchField
                    placeholder="Search models, GIFs and videos"
                    maxLength={QUERY_LENGTH}
                    value={typed}
                    onChangeText={(text) => setSearch({typed: text, type})}
                    style={layout.wide && styles.half}
                />
                <Segmented label="Type" options={FILTERS} value={type} onChange={(next) => setSearch({typed, type: next})} style={layout.wide && styles.half} />
            </View>
            <CardGrid
                key={`${type} ${q}`}
                label="Results"
                data={items}
                cardWidth={cardWidthFor(layout)}
                renderCard={(item) => <CatalogCard {...{item, imports}} />}
                loading={list.loading && !error}
                empty={
                    error ? (
                        <LoadFailure what="Search" error={error} onRetry={list.retry} />
                    ) : (
                        <NothingFound {...{q, type}} onShowAll={() => setSearch({typed: ''})} />
                    )
                }
                footer={items.length > 0 ? <ListEnd list={list} /> : null}
                aboveFooter={hasFooter}
                onEndReached={list.showMore}
            />
            <ImportStatus inset={hasFooter ? 0 : layout.insets.bottom} />
        </Screen>
    );
}

SearchMode.coversScene = true;

const styles = StyleSheet.create({
    controls: {paddingHorizontal: 16, paddingTop: 12, paddingBottom: 4, gap: 8},
    sideBySide: {flexDirection: 'row', gap: 12},
    half: {flex: 1},
});
