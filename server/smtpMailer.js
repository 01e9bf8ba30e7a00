import { createTransport } from "nodemailer";

export const createSmtpMailer = ({ smtpUrl, mailFrom }) => {
    const transport = createTransport(smtpUrl);
    return {
        sendMail: ({ to, subject, text }) =>
            transport.sendMail({ from: mailFrom, to, subject, text }),
    };
};
