import {StyleSheet} from 'react-native';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import Compass from 'lucide-react-native/icons/compass';
import UsersRound from 'lucide-react-native/icons/users-round';
import {HeaderBar, IconButton, Logo, Row, Text} from 'app/components';

export function LibraryHeader({onBrowse, onJoin, onProfile, children}) {
    return (
        <HeaderBar>
            <Row grow style={styles.name}>
                <Logo />
                <Text role="heading" variant="title" numberOfLines={1}>
                    Library
                </Text>
            </Row>
            {children}
            <Row grow={Boolean(children)} gap={0} style={styles.links}>
                <IconButton icon={Compass} label="Discovery" onPress={() => onBrowse()} />
                <IconButton icon={UsersRound} label="Join a session" onPress={() => onJoin()} />
                <IconButton icon={CircleUserRound} label="Profile and settings" onPress={() => onProfile()} />
            </Row>
        </HeaderBar>
    );
}

const styles = StyleSheet.create({name: {paddingLeft: 12}, links: {justifyContent: 'flex-end'}});
