import {useState} from 'react';
import {StyleSheet} from 'react-native';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Compass from 'lucide-react-native/icons/compass';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import SearchX from 'lucide-react-native/icons/search-x';
import Trash from 'lucide-react-native/icons/trash';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {Button, Column, EmptyState, ErrorState, IconButton, Notice, Row, Screen, SearchField, useDialogs, useLayout} from 'app/components';
import {CardGrid} from 'app/components/CardGrid';
import {LOCAL_SEARCH_MS, useSettled} from 'app/components/useSettled';
import {useSettings} from 'app/store/settings';
import {useOnline} from 'app/store/useOnline';
import {CoverFan} from './CoverFan';
import {ExportSheet} from './ExportSheet';
import {LibraryCard} from './LibraryCard';
import {NewSceneSheet} from './NewSceneSheet';
import {useSceneActions} from './useSceneActions';
import {useSceneList} from './useSceneList';

const SORTS = [
    {value: 'edited', label: 'Last edited'},
    {value: 'created', label: 'Newest'},
    {value: 'title', label: 'Title'},
];

export function MyScenesTab({onOpen, onResolve, onHistory, onDeleted, onBrowse}) {
    const dialogs = useDialogs();
    const {short} = useLayout();
    const online = useOnline();
    const {librarySort: sort = 'edited', update} = useSettings();
    const [typed, setTyped] = useState('');
    const search = useSettled(typed.trim(), LOCAL_SEARCH_MS);
    const [creating, setCreating] = useState(false);
    const [exported, setExported] = useState(null);
    const {scenes, loading, isBare, failure, now, refreshing, refresh, showMore} = useSceneList({search, sort});
    const actions = useSceneActions({onOpen, onResolve, onHistory, onExport: setExported});

    const chooseSort = () =>
        dialogs.choose({
            title: 'Sort by',
            options: SORTS.map((option) => ({...option, selected: option.value === sort, onPress: () => update({librarySort: option.value})})),
        });

    const newScene = <Button icon={Plus} label="New Scene" onPress={() => setCreating(true)} />;

    const hasFooter = !isBare && !short;

    const header = (
        <Column>
            {!isBare && (
                <Row>
                    <SearchField placeholder="Search my scenes" value={typed} onChangeText={setTyped} style={styles.search} />
                    <IconButton icon={ArrowUpDown} variant="floating" label="Sort" onPress={chooseSort} />
                    {short && newScene}
                </Row>
            )}
            {!online && (
                <Notice icon={WifiOff} tone="warning" message="You’re offline" detail="Changes are saved on this device and sync when you reconnect." />
            )}
        </Column>
    );

    const links = (
        <Row center wrap>
            <Button small icon={RefreshCw} variant="plain" tone="textMuted" label="Sync now" busy={refreshing} onPress={refresh} />
            <Button small icon={Trash} variant="plain" tone="textMuted" label="Recently deleted" onPress={() => onDeleted()} />
        </Row>
    );

    function empty() {
        if (failure) {
            return <ErrorState title="Your scenes couldn’t be listed" error={failure} onRetry={refresh} />;
        }
        return search ? (
            <EmptyState icon={SearchX} title="No matches" message="None of your scenes has that in its title. Try fewer words." />
        ) : (
            <EmptyState picture={<CoverFan />} title="No scenes yet" message="Start from a blank stage or a template, or see what others have made.">
                {newScene}
                <Button icon={Compass} variant="secondary" label="Browse Discovery" onPress={() => onBrowse()} />
            </EmptyState>
        );
    }

    return (
        <Screen header={false} footer={hasFooter && newScene}>
            <CardGrid
                label="My Scenes"
                data={scenes}
                renderCard={(scene) => <LibraryCard {...{scene, now, actions}} />}
                empty={empty()}
                footer={loading ? null : links}
                aboveFooter={hasFooter}
                onRefresh={refresh}
                onEndReached={showMore}
                {...{header, loading, refreshing}}
            />
            <NewSceneSheet open={creating} onClose={() => setCreating(false)} onCreated={onOpen} />
            {exported && <ExportSheet summary={exported} onClose={() => setExported(null)} />}
        </Screen>
    );
}

const styles = StyleSheet.create({search: {flex: 1}});
