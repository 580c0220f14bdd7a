import {GuestScreen} from 'app/screens/live/GuestScreen';

const JoinRoute = ({navigation}) => <GuestScreen onBack={navigation.goBack} onNavigate={navigation.navigate} />;

// A swipe from the edge orbits the view.
JoinRoute.options = {gestureEnabled: false};

export const liveRoutes = {Join: JoinRoute};
