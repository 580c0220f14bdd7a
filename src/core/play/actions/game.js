import {RULE_RANGES} from '../schema.js';

const counter = {key: 'counterId', kind: 'counter', label: 'Counter'};

function setCounter(play, counterId, wanted) {
    const {counters} = play.state.get();
    // Rounded, so that ten tenths reach one.
    const to = Math.min(RULE_RANGES.value.max, Math.max(RULE_RANGES.value.min, Math.round(wanted * 1e6) / 1e6));
    if (typeof counters[counterId] === 'number' && !Number.isNaN(to) && to !== counters[counterId]) {
        play.state.set({counters: {...counters, [counterId]: to}});
        play.emit({type: 'counter', counterId, from: counters[counterId], to});
    }
}

export const gameActions = {
    addToCounter: {
        label: 'Add to a counter',
        params: [counter, {key: 'value', kind: 'number', label: 'Add', range: RULE_RANGES.value, initial: 1}],
        phrase: ({counterId, value}) => (value.startsWith('-') ? `take ${value.slice(1)} from ${counterId}` : `add ${value} to ${counterId}`),
        run: (play, {counterId, value}) => setCounter(play, counterId, play.state.get().counters[counterId] + value),
    },
    setCounter: {
        label: 'Set a counter',
        params: [counter, {key: 'value', kind: 'number', label: 'Set to', range: RULE_RANGES.value, initial: 0}],
        phrase: ({counterId, value}) => `set ${counterId} to ${value}`,
        run: (play, {counterId, value}) => setCounter(play, counterId, value),
    },
    message: {
        label: 'Show a message',
        params: [{key: 'text', kind: 'text', label: 'Message', initial: 'Well done!'}],
        phrase: ({text}) => `say ${text}`,
        run: (play, {text}) => play.systems.messages.show(text),
    },
    end: {
        label: 'End the game',
        params: [{key: 'text', kind: 'text', label: 'Message', initial: 'You win!'}],
        phrase: ({text}) => `end the game with ${text}`,
        run: (play, {text}) => play.state.get().status !== 'ended' && play.state.set({status: 'ended', ending: text, message: null}),
    },
    // It has no `run`: the rule holds back the actions that follow it.
    wait: {
        label: 'Wait',
        params: [{key: 'seconds', kind: 'number', label: 'Time', range: RULE_RANGES.seconds, initial: 3}],
        phrase: ({seconds}) => `wait ${seconds}`,
    },
};
