import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {Status} from './Status';

const LOOKS = {
    synced: {icon: CloudCheck, tone: 'accent', words: 'Synced'},
    pending: {icon: CloudUpload, tone: 'warning', words: 'Pending'},
    conflict: {icon: TriangleAlert, tone: 'danger', words: 'Conflict'},
};

export const SyncBadge = ({state}) => <Status {...LOOKS[state]} />;
