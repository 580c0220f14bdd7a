import {GuestScreen} from 'app/screens/live/GuestScreen';

const JoinRoute = ({go}) => <GuestScreen onBack={go.back} onNavigate={go.open} />;

// A swipe from the edge orbits the view.
JoinRoute.options = {gestureEnabled: false};

export const liveRoutes = {Join: JoinRoute};
