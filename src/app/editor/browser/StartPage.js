import {StyleSheet} from 'react-native';
import AppWindow from 'lucide-react-native/icons/app-window';
import Clock from 'lucide-react-native/icons/clock';
import Globe from 'lucide-react-native/icons/globe';
import Images from 'lucide-react-native/icons/images';
import {domainOf} from 'core/browser/address';
import {Button, Card, Column, EmptyState, ListRow, Row, Text, useLayout} from 'app/components';

/** What the browser shows before it has a page. `recent` is from useRecentPages. */
export function StartPage({recent, onGo}) {
    const {short} = useLayout();
    return (
        <Column gap={16} style={styles.page}>
            {recent.pages.length === 0 ? (
                !short && <EmptyState icon={Globe} title="Bring the web in" message="Type an address above to open a page." />
            ) : (
                <Column gap={0}>
                    <Row spread>
                        <Text role="heading" variant="section" tone="textMuted">
                            Recent pages
                        </Text>
                        <Button small variant="plain" label="Clear" onPress={recent.clear} />
                    </Row>
                    <Card rows>
                        {recent.pages.map(({url, title}) => (
                            <ListRow key={url} chevron icon={Clock} label={title || domainOf(url)} hint={domainOf(url)} onPress={() => onGo(url)} />
                        ))}
                    </Card>
                </Column>
            )}
            <Card rows>
                <ListRow icon={Images} label="Take pictures and models" hint="Every PNG, JPG, GIF, WebP and GLB on the page is listed. Tap one to place it." />
                <ListRow icon={AppWindow} label="Hang a page in the scene" hint="“Make web app” adds the live page as a panel." />
            </Card>
        </Column>
    );
}

const styles = StyleSheet.create({page: {width: '100%', maxWidth: 600, alignSelf: 'center', padding: 16}});
