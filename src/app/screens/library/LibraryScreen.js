import {useState} from 'react';
import {View} from 'react-native';
import {Screen, Segmented, useLayout} from 'app/components';
import {makeStyles} from 'app/theme';
import {CollectedTab} from '../discovery/CollectedTab';
import {LibraryHeader} from './LibraryHeader';
import {MyScenesTab} from './MyScenesTab';

const TABS = [
    {value: 'mine', label: 'My Scenes'},
    {value: 'collected', label: 'Collected'},
];

export function LibraryScreen({onBrowse, onJoin, onProfile, onShowPublication, onPlayPublication, ...sceneCallbacks}) {
    const [tab, setTab] = useState('mine');
    const styles = useStyles();
    const {wide} = useLayout();
    const tabs = <Segmented tabs label="Library" options={TABS} value={tab} onChange={setTab} style={wide ? styles.inHeader : styles.tabs} />;
    return (
        <View style={styles.screen}>
            <LibraryHeader {...{onBrowse, onJoin, onProfile}}>{wide && tabs}</LibraryHeader>
            {!wide && tabs}
            {tab === 'mine' ? (
                <MyScenesTab onBrowse={onBrowse} {...sceneCallbacks} />
            ) : (
                <Screen header={false}>
                    <CollectedTab onOpen={onShowPublication} onPlay={onPlayPublication} onBrowse={onBrowse} />
                </Screen>
            )}
        </View>
    );
}

const useStyles = makeStyles(({colors}) => ({
    screen: {flex: 1, backgroundColor: colors.background},
    tabs: {marginHorizontal: 16, marginTop: 12, marginBottom: 2},
    inHeader: {width: '42%', maxWidth: 360},
}));
