import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {Screen, Segmented, useLayout} from 'app/components';
import {CollectedTab} from '../discovery/CollectedTab';
import {LibraryHeader} from './LibraryHeader';
import {MyScenesTab} from './MyScenesTab';

const TABS = [
    {value: 'mine', label: 'My Scenes'},
    {value: 'collected', label: 'Collected'},
];

export function LibraryScreen({onBrowse, onJoin, onProfile, onShowPublication, onPlayPublication, ...sceneCallbacks}) {
    const [tab, setTab] = useState('mine');
    const {wide} = useLayout();
    return (
        <Screen header={<LibraryHeader {...{onBrowse, onJoin, onProfile}} />}>
            <Segmented tabs label="Library" options={TABS} value={tab} onChange={setTab} style={[styles.tabs, wide && styles.narrowed]} />
            {tab === 'mine' ? (
                <MyScenesTab onBrowse={onBrowse} {...sceneCallbacks} />
            ) : (
                <CollectedTab onOpen={onShowPublication} onPlay={onPlayPublication} onBrowse={onBrowse} />
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({tabs: {marginHorizontal: 16, marginTop: 12, marginBottom: 2}, narrowed: {width: 400, maxWidth: '90%', alignSelf: 'center'}});
