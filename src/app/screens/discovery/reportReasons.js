import CircleEllipsis from 'lucide-react-native/icons/circle-ellipsis';
import Copyright from 'lucide-react-native/icons/copyright';
import Megaphone from 'lucide-react-native/icons/megaphone';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';

export const reportReasons = [
    {value: 'spam', icon: Megaphone, label: 'Spam', hint: 'Advertising, a scam, or the same thing over and over'},
    {value: 'offensive', icon: OctagonAlert, label: 'Offensive', hint: 'Hateful, violent or sexual'},
    {value: 'copyright', icon: Copyright, label: 'Copyright', hint: 'Someone else’s work, used without permission'},
    {value: 'other', icon: CircleEllipsis, label: 'Other', hint: 'Something else that a moderator should see'},
];
