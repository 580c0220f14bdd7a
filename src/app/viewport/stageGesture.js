import {Keyboard} from 'react-native';
import {Gesture, PointerType} from 'react-native-gesture-handler';

/** Feeds raw touches to a stage's touch router. It is a pan because only a pan reports a stylus's pressure. */
export function createStageGesture(router) {
    let pressure;
    const notePressure = ({stylusData}) => (pressure = stylusData?.pressure);

    function pointsOf(event) {
        const stylus = event.pointerType === PointerType.STYLUS;
        const t = performance.now();
        return event.changedTouches.map(({id, x, y}) => [id, {x, y, t, stylus, pressure: stylus ? pressure : undefined}]);
    }

    return Gesture.Pan()
        .runOnJS(true)
        .minDistance(0)
        .onBegin(notePressure)
        .onUpdate(notePressure)
        .onTouchesDown((event) => {
            Keyboard.dismiss();
            pointsOf(event).forEach(([id, point]) => router.down(id, point));
        })
        .onTouchesMove((event) => router.move(pointsOf(event)))
        .onTouchesUp((event) => pointsOf(event).forEach(([id, point]) => router.up(id, point)))
        .onTouchesCancelled(() => router.cancel());
}
