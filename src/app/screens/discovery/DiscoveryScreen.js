import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Compass from 'lucide-react-native/icons/compass';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {SEARCH_LENGTH} from 'core/discovery/schema';
import {Button, ChipGroup, Column, EmptyState, Notice, Screen, SearchField, Segmented, useLayout} from 'app/components';
import {useSettled} from 'app/components/useSettled';
import {useOnline} from 'app/store/useOnline';
import {PublicationGrid} from './PublicationGrid';
import {useAnswer, usePublications} from './queries';

const SORTS = [
    {value: 'newest', label: 'Newest'},
    {value: 'collected', label: 'Most collected'},
];

function TagFilter({tag, onChange}) {
    const popular = useAnswer('/discovery/tags').data?.tags ?? [];
    // The tag that the screen opened with comes first, where it can be seen.
    const [first] = useState(tag);
    const tags = [...new Set([first, ...popular, tag])].filter(Boolean);
    const options = [{value: undefined, label: 'All'}, ...tags.map((value) => ({value, label: value}))];
    return tags.length > 0 ? (
        <View style={styles.tagLine}>
            <ChipGroup scroll label="Popular tags" value={tag} style={styles.tags} {...{options, onChange}} />
        </View>
    ) : null;
}

export function DiscoveryScreen({initialTag, backLabel, onOpen, onBack}) {
    const online = useOnline();
    const {wide} = useLayout();
    const [typed, setTyped] = useState('');
    const [sort, setSort] = useState('newest');
    const [tag, setTag] = useState(initialTag);
    const q = useSettled(typed.trim());
    const list = usePublications('/discovery', {sort, q, tag});

    function showAll() {
        setTyped('');
        setTag(undefined);
    }

    const header = (
        <Column>
            <Column style={wide && styles.sideBySide}>
                <SearchField placeholder="Search titles and tags" value={typed} onChangeText={setTyped} maxLength={SEARCH_LENGTH} style={wide && styles.half} />
                <Segmented label="Sort" options={SORTS} value={sort} onChange={setSort} style={wide && styles.half} />
            </Column>
            <TagFilter tag={tag} onChange={setTag} />
            {!online && list.items.length > 0 && <Notice icon={WifiOff} tone="warning" message="Discovery needs a connection" />}
        </Column>
    );

    const empty =
        q || tag ? (
            <EmptyState icon={SearchX} title="No matches" message="No scene has that title or tag. Try fewer or other words.">
                <Button variant="secondary" label="Show all scenes" onPress={showAll} />
            </EmptyState>
        ) : (
            <EmptyState icon={Compass} title="Nothing published yet" message="Be the first: open one of your scenes and choose Share." />
        );

    return (
        <Screen title="Discovery" {...{backLabel, onBack}}>
            <PublicationGrid label="Discovery" {...{list, header, empty, onOpen}} />
        </Screen>
    );
}

const styles = StyleSheet.create({
    sideBySide: {flexDirection: 'row'},
    half: {flex: 1},
    tagLine: {marginHorizontal: -16, marginTop: -8, marginBottom: -7},
    tags: {paddingHorizontal: 16},
});
