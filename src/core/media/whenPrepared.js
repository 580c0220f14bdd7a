import {stopIfCancelled} from '../cancel.js';
import {AppError} from '../errors.js';

const PATIENCE_MS = 120000;

/** Repeats a request for a display copy until the server stops answering 202. */
export async function whenPrepared(request, signal) {
    for (let waited = 0, pause = 100; waited < PATIENCE_MS; waited += pause, pause = Math.min(2000, pause * 1.3)) {
        const answer = await request();
        if (answer.status !== 202) {
            return answer;
        }
        await new Promise((resolve) => setTimeout(resolve, pause));
        stopIfCancelled(signal);
    }
    throw new AppError('preparing', 'Still being prepared');
}
