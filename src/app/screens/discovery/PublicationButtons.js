import {useState} from 'react';
import {StyleSheet} from 'react-native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Share from 'lucide-react-native/icons/share';
import Shuffle from 'lucide-react-native/icons/shuffle';
import {Button, Column, Row, Sheet, Text} from 'app/components';
import {useServices} from 'app/providers/ServicesProvider';
import {LinkSharing} from './LinkSharing';
import {usePublicationActions, useUnpublish} from './usePublicationActions';

export function PublicationButtons({publication, onPlay, onOpenScene, onBack}) {
    const {id, sceneId, title, author, status, collected, allowRemix} = publication;
    const own = useServices().userId === author.id;
    const [sharing, setSharing] = useState(false);
    const {toggleCollected, remix, report} = usePublicationActions(publication, {onOpenScene});
    const unpublish = useUnpublish(onBack);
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
                <Button {...third} icon={Share} label="Share" onPress={() => setSharing(true)} />
            </Row>
            {!allowRemix && (
                <Text variant="caption" tone="textMuted" center>
                    Remixing is turned off for this scene.
                </Text>
            )}
            {own ? (
                <Row center wrap>
                    <Button small variant="plain" icon={Pencil} label="Edit scene" onPress={() => onOpenScene(sceneId)} />
                    <Button small variant="plain" tone="danger" icon={EyeOff} label="Unpublish" onPress={() => unpublish.run(publication)} />
                </Row>
            ) : (
                <Row center>
                    <Button small variant="plain" tone="textMuted" icon={Flag} label="Report" onPress={report.run} />
                </Row>
            )}
            {sharing && (
                <Sheet title="Share" subtitle={title} onClose={() => setSharing(false)}>
                    <LinkSharing publication={publication} />
                </Sheet>
            )}
        </Column>
    );
}

const styles = StyleSheet.create({third: {flexGrow: 1, minWidth: '30%', paddingHorizontal: 8, gap: 6}});
