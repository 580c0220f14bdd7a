import {Component} from 'react';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import {Button} from './Button';
import {Screen} from './Screen';
import {EmptyState} from './States';

/** Catches a crash in a screen and offers a way on. Its ref's `crash()` does the same for an error outside of rendering. */
export class CrashBoundary extends Component {
    state = {crashed: false};

    static getDerivedStateFromError = () => ({crashed: true});

    crash = () => this.setState({crashed: true});

    render() {
        const {onBack, children} = this.props;
        return this.state.crashed ? (
            <Screen scroll>
                <EmptyState icon={LifeBuoy} title="This screen stopped" message="Your work is safe: every change is stored as you make it.">
                    <Button label="Try again" onPress={() => this.setState({crashed: false})} />
                    {onBack && <Button variant="secondary" label="Go back" onPress={() => onBack()} />}
                </EmptyState>
            </Screen>
        ) : (
            children
        );
    }
}
