import {useState} from 'react';
import {View} from 'react-native';
import {isGone} from 'core/discovery/availability';
import {Column, Screen, Sheet, Skeleton, Status, useLayout} from 'app/components';
import {LoadFailure} from 'app/components/LoadFailure';
import {ScenePicture} from 'app/components/ScenePicture';
import {makeStyles, useTheme} from 'app/theme';
import {downloadStateOf} from './downloadState';
import {LinkSharing} from './LinkSharing';
import {PublicationButtons} from './PublicationButtons';
import {PublicationFacts} from './PublicationFacts';
import {PublicationLinks} from './PublicationLinks';
import {usePublication} from './queries';
import {StandingNotice} from './StandingNotice';
import {useCollected} from './useCollected';
import {useCoverUri} from './useCoverUri';

// Past either of these, Play would be out of sight below the description.
const FITS = {leastHeight: 800, descriptionLength: 200};

function Cover({publication}) {
    const styles = useStyles();
    const item = useCollected().find((collected) => collected.publication.id === publication.id);
    return (
        <ScenePicture uri={useCoverUri(publication)} style={styles.cover}>
            {item && (
                <View style={styles.download}>
                    <Status {...downloadStateOf(item)} />
                </View>
            )}
        </ScenePicture>
    );
}

/** The cover stands above the rest, or beside it in landscape. */
function Layout({cover, children, ...header}) {
    const styles = useStyles();
    const {width, height} = useLayout();
    const landscape = width > height;
    return (
        <Screen scroll contentStyle={landscape && styles.landscape} {...header}>
            <Column style={landscape && styles.coverSide}>{cover}</Column>
            <Column gap={16} grow={landscape}>
                {children}
            </Column>
        </Screen>
    );
}

export function PublicationScreen({publicationId, backLabel, onBack, onOpen, onOpenAuthor, onOpenTag, onOpenScene, onPlay}) {
    const styles = useStyles();
    const {data: publication, error, refetch} = usePublication(publicationId);
    const height = useLayout().height / useTheme().textScale;
    const [sharing, setSharing] = useState(false);
    const header = {title: 'Scene', backLabel, onBack};

    if (error && (!publication || isGone(error))) {
        return (
            <Screen scroll {...header}>
                <LoadFailure what="This page" error={error} onRetry={refetch} />
            </Screen>
        );
    }
    if (!publication) {
        return (
            <Layout cover={<Skeleton style={styles.cover} />} {...header}>
                <Column role="progressbar" aria-label="Loading">
                    <Skeleton width="60%" height={28} />
                    <Skeleton width="45%" height={20} />
                    <Skeleton height={60} />
                    <Skeleton height={48} radius="pill" />
                </Column>
            </Layout>
        );
    }
    const buttons = <PublicationButtons onShare={() => setSharing(true)} {...{publication, onPlay, onOpenScene}} />;
    const buttonsFirst = height < FITS.leastHeight || publication.description?.length > FITS.descriptionLength;
    return (
        <Layout cover={<Cover publication={publication} />} {...header}>
            {publication.status === 'hidden' && <StandingNotice standing="underReview" />}
            <PublicationFacts {...{publication, onOpen, onOpenAuthor, onOpenTag}}>
                {buttonsFirst && <View style={styles.aboveDescription}>{buttons}</View>}
            </PublicationFacts>
            <Column>
                {!buttonsFirst && buttons}
                <PublicationLinks {...{publication, onOpenScene, onBack}} />
            </Column>
            {sharing && (
                <Sheet title="Share" subtitle={publication.title} onClose={() => setSharing(false)}>
                    <LinkSharing publication={publication} />
                </Sheet>
            )}
        </Layout>
    );
}

const useStyles = makeStyles(({colors, radius}) => ({
    cover: {aspectRatio: 4 / 3, borderRadius: radius.card, borderWidth: 1, borderColor: colors.border},
    download: {
        position: 'absolute',
        right: 10,
        bottom: 10,
        paddingHorizontal: 10,
        paddingVertical: 6,
        borderRadius: radius.pill,
        backgroundColor: colors.surface,
    },
    landscape: {maxWidth: 1100, flexDirection: 'row', alignItems: 'flex-start', gap: 24, paddingTop: 24, paddingHorizontal: 24},
    aboveDescription: {marginBottom: 12},
    coverSide: {flex: 1.3},
}));
