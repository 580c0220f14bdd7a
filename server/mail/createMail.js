import nodemailer from 'nodemailer';

/** Sends plain-text mail through the operator's SMTP server. */
export function createMail({smtpUrl, mailFrom}) {
    const transport = nodemailer.createTransport(smtpUrl, {from: mailFrom});
    return {
        send: ({to, subject, text}) => transport.sendMail({to: {address: to}, subject, text}),
        close: () => transport.close(),
    };
}
