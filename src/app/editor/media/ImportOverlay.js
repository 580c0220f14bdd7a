import {useEffect, useState} from 'react';
import {View} from 'react-native';
import {useStore} from 'zustand';
import {Button, Card, Column, Notice, ProgressBar, Row, Text, useLayout, useToast} from 'app/components';
import {useServices} from 'app/providers/ServicesProvider';
import {makeStyles} from 'app/theme';
import {useEditor, useEditorState} from '../hooks';
import {createImporter} from './createImporter';

const BELOW_THE_BARS = 120;
const MOST_REPORTS = 2;
const INFO_MS = 8000;

function Progress({total, done, name, fraction, onCancel}) {
    const styles = useStyles();
    return (
        <Card rows>
            <Row style={styles.progress}>
                <Column gap={8} grow>
                    <Row spread>
                        <Text variant="label" weight={600} numberOfLines={1}>
                            Importing {name}
                        </Text>
                        <Text variant="caption" tone="textMuted">
                            {total > 1 && `${done + 1} of ${total}`}
                        </Text>
                    </Row>
                    <ProgressBar label="Import" value={(done + fraction) / total} />
                </Column>
                <Button small variant="plain" label="Cancel" onPress={onCancel} />
            </Row>
        </Card>
    );
}

function Report({report, dismiss}) {
    const {key, action, ...words} = report;
    useEffect(() => {
        const timer = report.tone === 'info' && setTimeout(() => dismiss(report.key), INFO_MS);
        return () => clearTimeout(timer);
    }, [report, dismiss]);
    function act() {
        dismiss(key);
        action.onPress();
    }
    return action ? <Notice {...words} action={{label: action.label, onPress: act}} /> : <Notice {...words} onDismiss={() => dismiss(key)} />;
}

/** Gives the editor its `importer` and `pickAndImport`, in its store, and shows how imports are going. */
export function ImportOverlay() {
    const styles = useStyles();
    const editor = useEditor();
    const toast = useToast();
    const {assets, ports} = useServices();
    const {insets, wide} = useLayout();
    const [importer] = useState(() => createImporter({editor, assets}));
    const {reports, ...progress} = useStore(importer.store);
    const isInMode = useEditorState((state) => Boolean(state.mode));

    useEffect(() => {
        editor.store.setState({importer, pickAndImport: (pick) => pick(ports.pickers).then(importer.add, toast.error)});
    }, [editor, importer, ports, toast]);
    useEffect(() => importer.cancel, [importer]);

    return isInMode ? null : (
        <View style={[styles.layer, wide ? styles.betweenPanels : styles.besideButtons, {top: insets.top + BELOW_THE_BARS}]}>
            <Column gap={8} style={styles.stack}>
                {progress.total > 0 && <Progress {...progress} onCancel={importer.cancel} />}
                {reports.slice(0, MOST_REPORTS).map((report) => (
                    <Report key={report.key} report={report} dismiss={importer.dismiss} />
                ))}
            </Column>
        </View>
    );
}

const useStyles = makeStyles(() => ({
    layer: {position: 'absolute', alignItems: 'center', pointerEvents: 'box-none'},
    besideButtons: {left: 12, right: 64},
    betweenPanels: {left: 0, right: 0},
    stack: {width: '100%', maxWidth: 400, pointerEvents: 'box-none'},
    progress: {paddingVertical: 6, paddingLeft: 14, paddingRight: 4},
}));
