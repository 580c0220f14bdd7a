import {useEffect} from 'react';
import {StyleSheet} from 'react-native';
import {useStore} from 'zustand';
import {Button, Card, Column, Notice, ProgressBar, Row, Text, useLayout} from 'app/components';
import {useTheme} from 'app/theme';
import {useEditorState} from '../hooks';

// From this height, at the regular text size, there is room for a second report.
const TWO_REPORTS_HEIGHT = 640;
const INFO_MS = 8000;

function Progress({total, done, name, fraction, onCancel}) {
    return (
        <Card rows>
            <Row style={styles.progress}>
                <Column gap={8} grow>
                    <Text variant="label" weight={600} numberOfLines={1}>
                        {total > 1 ? `${done + 1} of ${total}: ${name}` : `Importing ${name}`}
                    </Text>
                    <ProgressBar label="Import" value={(done + fraction) / total} />
                </Column>
                <Button small variant="plain" label="Cancel" onPress={onCancel} />
            </Row>
        </Card>
    );
}

function Report({report, dismiss}) {
    const {key, action, ...words} = report;
    // A panel leaves little of the scene in sight, so a passing remark makes way for it.
    const isPanelOpen = useEditorState((state) => Boolean(state.panel));
    useEffect(() => {
        const timer = report.tone === 'info' && setTimeout(() => dismiss(report.key), isPanelOpen ? 0 : INFO_MS);
        return () => clearTimeout(timer);
    }, [report, dismiss, isPanelOpen]);
    function act() {
        dismiss(key);
        action.onPress();
    }
    return action ? <Notice {...words} action={{label: action.label, onPress: act}} /> : <Notice {...words} onDismiss={() => dismiss(key)} />;
}

function Notices({importer}) {
    const {reports, ...progress} = useStore(importer.store);
    const shown = useLayout().height / useTheme().textScale >= TWO_REPORTS_HEIGHT ? 2 : 1;
    return (
        <>
            {progress.total > 0 && <Progress {...progress} onCancel={importer.cancel} />}
            {reports.slice(0, shown).map((report) => (
                <Report key={report.key} report={report} dismiss={importer.dismiss} />
            ))}
        </>
    );
}

/** How imports are going, and what was refused or changed. */
export function ImportNotices() {
    const importer = useEditorState((state) => state.importer);
    return importer ? <Notices importer={importer} /> : null;
}

const styles = StyleSheet.create({progress: {paddingVertical: 6, paddingLeft: 14, paddingRight: 4}});
