import {StyleSheet} from 'react-native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Play from 'lucide-react-native/icons/play';
import Share from 'lucide-react-native/icons/share';
import Shuffle from 'lucide-react-native/icons/shuffle';
import {Button, Column, Row, Text} from 'app/components';
import {usePublicationActions} from './usePublicationActions';

export function PublicationButtons({publication, onPlay, onOpenScene, onShare}) {
    const {id, status, collected, allowRemix} = publication;
    const {toggleCollected, remix} = usePublicationActions(publication, {onOpenScene});
    const third = {variant: 'secondary', disabled: status !== 'live', style: styles.third};

    return (
        <Column>
            <Button icon={Play} filledIcon label="Play" onPress={() => onPlay(id)} />
            <Row wrap>
                <Button
                    {...third}
                    {...(collected && {variant: 'soft', filledIcon: true, accessibilityHint: 'Removes it from Collected'})}
                    icon={Bookmark}
                    label={collected ? 'Collected' : 'Collect'}
                    busy={toggleCollected.busy}
                    onPress={toggleCollected.run}
                />
                <Button {...third} icon={Shuffle} label="Remix" disabled={third.disabled || !allowRemix} busy={remix.busy} onPress={remix.run} />
                <Button {...third} icon={Share} label="Share" onPress={() => onShare()} />
            </Row>
            {!allowRemix && (
                <Text variant="caption" tone="textMuted" center>
                    Remixing is turned off for this scene.
                </Text>
            )}
        </Column>
    );
}

const styles = StyleSheet.create({third: {flexGrow: 1, minWidth: '30%', paddingHorizontal: 8, gap: 6}});
