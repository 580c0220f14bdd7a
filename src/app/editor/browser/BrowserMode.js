import {useState} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {newPanel} from 'core/browser/panels';
import {Column, EmptyState, Rise, Screen, SheetContent, useBackButton} from 'app/components';
import {useWebPage} from 'app/play/web/useWebPage';
import {WebPage} from 'app/play/web/WebPage';
import {useOnline} from 'app/store/useOnline';
import {makeStyles} from 'app/theme';
import {useEditor} from '../hooks';
import {AddressBar} from './AddressBar';
import {BrowserBar} from './BrowserBar';
import {FoundFiles} from './FoundFiles';
import {ImportStatus} from './ImportStatus';
import {StartPage} from './StartPage';
import {useImports} from './useImports';
import {usePageScan} from './usePageScan';
import {useRecentPages} from './useRecentPages';

const OFFLINE = (
    <EmptyState icon={WifiOff} title="Browser needs a connection" message="You can still add shapes, text, sketches and the files on this device." />
);

export function BrowserMode() {
    const styles = useStyles();
    const editor = useEditor();
    const isOnline = useOnline();
    const imports = useImports();
    const [wantsList, setWantsList] = useState(false);
    const page = useWebPage();
    const scan = usePageScan(page, () => setWantsList(true));
    const recent = useRecentPages(page);
    const isListing = wantsList && isOnline;
    const closeList = () => setWantsList(false);
    useBackButton(page.canGoBack && isOnline ? page.back : editor.leaveMode);

    function go(url) {
        closeList();
        return scan.view.shouldLoad(url) && page.go(url);
    }

    function makeWebApp() {
        const {fields, placing} = newPanel(page);
        return editor.addObject(fields, placing) && editor.leaveMode();
    }

    return (
        <Screen header={<AddressBar page={page} autoFocus={isOnline && recent.pages.length === 0} onGo={go} onDone={editor.leaveMode} />}>
            <Column grow gap={0}>
                <WebPage page={page} cover={isOnline ? !page.url && <StartPage recent={recent} onGo={go} /> : OFFLINE} {...scan.view} />
                {isListing && (
                    <View style={styles.scrim}>
                        <Pressable aria-hidden accessible={false} onPress={closeList} style={StyleSheet.absoluteFill} />
                        <Rise role="region" aria-label="On this page" style={styles.sheet}>
                            <SheetContent
                                scroll={false}
                                title="On this page"
                                subtitle={imports.count > 0 ? `${imports.count} added` : 'Tap to add'}
                                onClose={closeList}>
                                <FoundFiles isSearching={page.loading || scan.isChecking} {...{scan, imports}} />
                            </SheetContent>
                        </Rise>
                    </View>
                )}
                <ImportStatus />
            </Column>
            <BrowserBar
                canUse={Boolean(isOnline && page.url && !page.failure)}
                fileCount={isOnline ? scan.files.length : 0}
                onToggleList={() => setWantsList(!wantsList)}
                onMakeWebApp={makeWebApp}
                {...{page, isListing}}
            />
        </Screen>
    );
}

BrowserMode.coversScene = true;

const useStyles = makeStyles(({colors, radius}) => ({
    scrim: {position: 'absolute', inset: 0, justifyContent: 'flex-end', backgroundColor: colors.scrim},
    sheet: {height: '92%', paddingTop: 8, borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet, backgroundColor: colors.background},
}));
