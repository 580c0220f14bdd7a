import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';
import {LOOPBACK} from './tcpPorts.js';

/**
 * A real SMTP server on loopback that delivers nothing.
 * @param {(message: {to: string, from: string, subject: string, text: string, html: string|false}) => void} onMessage
 */
export async function startMailCatcher(onMessage) {
    const smtp = new SMTPServer({
        disabledCommands: ['AUTH', 'STARTTLS'],
        disableReverseLookup: true,
        closeTimeout: 1,
        onData(stream, {envelope}, done) {
            simpleParser(stream).then(({subject, text, html}) => {
                envelope.rcptTo.forEach(({address}) => onMessage({to: address, from: envelope.mailFrom.address, subject, text, html}));
                done();
            }, done);
        },
    });
    await new Promise((resolve, reject) => {
        smtp.on('error', reject);
        smtp.listen(0, LOOPBACK, resolve);
    });
    return {url: `smtp://${LOOPBACK}:${smtp.server.address().port}`, stop: () => new Promise((resolve) => smtp.close(resolve))};
}
