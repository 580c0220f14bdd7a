import {StyleSheet} from 'react-native';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import Compass from 'lucide-react-native/icons/compass';
import {HeaderBar, IconButton, Logo, Row, Text} from 'app/components';

export function LibraryHeader({onBrowse, onProfile}) {
    return (
        <HeaderBar>
            <Row grow style={styles.name}>
                <Logo />
                <Text role="heading" variant="title" numberOfLines={1}>
                    Library
                </Text>
            </Row>
            <IconButton icon={Compass} label="Discovery" onPress={() => onBrowse()} />
            <IconButton icon={CircleUserRound} label="Profile and settings" onPress={() => onProfile()} />
        </HeaderBar>
    );
}

const styles = StyleSheet.create({name: {paddingLeft: 12}});
