import {StyleSheet} from 'react-native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Eye from 'lucide-react-native/icons/eye';
import Play from 'lucide-react-native/icons/play';
import UsersRound from 'lucide-react-native/icons/users-round';
import {Button, Column, HeaderBar, IconButton, Text, useBackButton} from 'app/components';
import {Pill} from 'app/play/Pill';
import {EditorLayout, Spacer} from '../EditorLayout';
import {useEditor, useEditorState, useScene} from '../hooks';
import {LiveStatus} from './LiveStatus';
import {MultiplayerPanel} from './MultiplayerPanel';
import {SessionNotices} from './SessionNotices';

/** What a guest who can only view has in place of the tools. */
export function WatchMode({onBack}) {
    const editor = useEditor();
    const {title} = useScene().settings();
    const hasPanel = useEditorState((state) => state.panel !== null);
    useBackButton(onBack, !hasPanel);

    const header = (
        <HeaderBar style={styles.bar}>
            <IconButton icon={ChevronLeft} label="Back" onPress={onBack} />
            <Column grow gap={0}>
                <Text role="heading" variant="button" numberOfLines={1}>
                    {title}
                </Text>
                <LiveStatus />
            </Column>
            <IconButton icon={UsersRound} label="Multiplayer" onPress={() => editor.openPanel('live')} style={styles.people} />
            <Button small icon={Play} filledIcon label="Play" onPress={() => editor.enterMode('play')} />
        </HeaderBar>
    );
    return (
        <EditorLayout header={header} panel={hasPanel && <MultiplayerPanel />}>
            <SessionNotices />
            <Spacer />
            {!hasPanel && <Pill icon={Eye} text="View only: look around and play" style={styles.hint} />}
        </EditorLayout>
    );
}

const styles = StyleSheet.create({bar: {paddingLeft: 0, paddingRight: 8}, people: {marginRight: 8}, hint: {alignSelf: 'center'}});
