/** Sends plain-text mail through the operator's SMTP server. Mail is rare, so its library is loaded with the first. */
export const createMail = ({smtpUrl, mailFrom}) => ({
    async send({to, subject, text}) {
        const {default: nodemailer} = await import('nodemailer');
        await nodemailer.createTransport(smtpUrl).sendMail({from: mailFrom, to: {address: to}, subject, text});
    },
});
