import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import Pencil from 'lucide-react-native/icons/pencil';
import {Button, Row} from 'app/components';
import {useServices} from 'app/providers/ServicesProvider';
import {useReport} from './useReport';
import {useUnpublish} from './useUnpublish';

/** The quiet actions that end a publication's page. */
export function PublicationLinks({publication, onOpenScene, onBack}) {
    const own = useServices().userId === publication.author.id;
    const report = useReport(publication);
    const unpublish = useUnpublish(onBack);
    return own ? (
        <Row center wrap>
            <Button small variant="plain" icon={Pencil} label="Edit scene" onPress={() => onOpenScene(publication.sceneId)} />
            <Button small variant="plain" tone="danger" icon={EyeOff} label="Unpublish" onPress={() => unpublish.run(publication)} />
        </Row>
    ) : (
        <Row center>
            <Button small variant="plain" tone="textMuted" icon={Flag} label="Report" onPress={report.run} />
        </Row>
    );
}
