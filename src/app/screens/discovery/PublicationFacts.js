import {View} from 'react-native';
import Shuffle from 'lucide-react-native/icons/shuffle';
import {shortDate} from 'core/discovery/wording';
import {formatBytes, formatCount} from 'core/numbers';
import {Avatar, Card, Chip, Column, Icon, Row, Text, Touchable, useTextRoom} from 'app/components';
import {makeStyles} from 'app/theme';

const ROOM_FOR_BYLINE = 320;

function Credit({source: {title, authorName, publicationId}, onOpen}) {
    const styles = useStyles();
    const words = `Remixed from “${title}” by ${authorName}`;
    const tone = publicationId ? 'accent' : 'textMuted';
    const Line = publicationId ? Touchable : View;
    return (
        <Line style={styles.line} {...(publicationId && {role: 'link', label: words, onPress: () => onOpen(publicationId)})}>
            <Icon as={Shuffle} size={16} tone={tone} />
            <Text variant="label" tone={tone} grow>
                {words}
            </Text>
        </Line>
    );
}

function Figures({publication: {collectCount, objectCount, downloadBytes}}) {
    const styles = useStyles();
    const figures = [
        [formatCount(collectCount), 'Collected'],
        [formatCount(objectCount), objectCount === 1 ? 'Object' : 'Objects'],
        [formatBytes(downloadBytes), 'Download'],
    ];
    return (
        <Card style={styles.figures}>
            {figures.map(([value, name], index) => (
                <Column key={name} accessible role="group" aria-label={`${value} ${name}`} grow center gap={0} style={index > 0 && styles.parted}>
                    <Text weight={600}>{value}</Text>
                    <Text variant="caption" tone="textMuted">
                        {name}
                    </Text>
                </Column>
            ))}
        </Card>
    );
}

/** The children stand between the author and the description. */
export function PublicationFacts({publication, onOpen, onOpenAuthor, onOpenTag, children}) {
    const styles = useStyles();
    const cramped = useTextRoom() < ROOM_FOR_BYLINE;
    const {title, author, description, tags, remixedFrom, visibility, publishedAt} = publication;
    return (
        <Column gap={4}>
            <Text role="heading" variant="title">
                {title}
            </Text>
            <Touchable
                role="link"
                label={author.displayName}
                onPress={() => onOpenAuthor(author.id)}
                style={[styles.line, cramped ? styles.tallAuthor : styles.author]}>
                <Avatar name={author.displayName} size={cramped ? 40 : 24} />
                <Column grow gap={cramped ? 0 : 8} style={!cramped && styles.oneLine}>
                    <Text weight={600} numberOfLines={1}>
                        {author.displayName}
                    </Text>
                    <Text variant="label" tone="textMuted" style={styles.date}>
                        {cramped || '· '}
                        {visibility === 'link' ? 'Shared by link' : 'Published'} {shortDate(publishedAt)}
                    </Text>
                </Column>
            </Touchable>
            {children}
            {Boolean(description) && <Text selectable>{description}</Text>}
            {remixedFrom && <Credit source={remixedFrom} onOpen={onOpen} />}
            <Row wrap style={styles.tags}>
                {tags.map((tag) => (
                    <Chip key={tag} label={tag} onPress={() => onOpenTag(tag)} />
                ))}
            </Row>
            <Figures publication={publication} />
        </Column>
    );
}

const useStyles = makeStyles(({colors, target}) => ({
    line: {minHeight: target, flexDirection: 'row', alignItems: 'center', gap: 8},
    author: {marginTop: -10, marginBottom: -2},
    tallAuthor: {marginBottom: 8},
    oneLine: {flexDirection: 'row', alignItems: 'center'},
    date: {flexShrink: 0},
    tags: {rowGap: 0},
    figures: {flexDirection: 'row', gap: 0, paddingHorizontal: 0, paddingVertical: 11},
    parted: {borderLeftWidth: 1, borderColor: colors.border},
}));
