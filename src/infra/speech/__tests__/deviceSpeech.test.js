import {speak, stop} from 'expo-speech';
import {deviceSpeech} from '../deviceSpeech';

jest.mock('expo-speech', () => ({speak: jest.fn(), stop: jest.fn()}));

const lastOptions = () => speak.mock.lastCall[1];

test('speaking ends when the words do', async () => {
    const speaking = deviceSpeech.speak('Earth, our home');
    expect(speak).toHaveBeenLastCalledWith('Earth, our home', expect.objectContaining({useApplicationAudioSession: false}));
    lastOptions().onDone();
    await expect(speaking).resolves.toBeUndefined();
});

test('it also ends on a stop, for which expo-speech never calls onDone', async () => {
    stop.mockImplementation(() => lastOptions().onStopped());
    const speaking = deviceSpeech.speak('Earth, our home');
    deviceSpeech.stop();
    await expect(speaking).resolves.toBeUndefined();
});

test('a failing voice rejects', async () => {
    const speaking = deviceSpeech.speak('Earth, our home');
    lastOptions().onError(new Error('no voice'));
    await expect(speaking).rejects.toThrow('no voice');
});
