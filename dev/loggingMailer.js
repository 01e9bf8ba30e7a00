export const loggingMailer = {
    sendMail: async ({ to, subject, text }) =>
        console.log(`\nMail to ${to}: ${subject}\n${text}\n`),
};
