import { once } from "node:events";
import { text } from "node:stream/consumers";
import { SMTPServer } from "smtp-server";
import { waitUntil } from "./waitUntil.js";

/** Starts a real SMTP server on loopback that keeps what it receives. */
export const startSmtpServer = async () => {
    const mails = [];
    const smtpServer = new SMTPServer({
        disabledCommands: ["AUTH", "STARTTLS"],
        disableReverseLookup: true,
        onData: async (stream, { envelope }, callback) => {
            mails.push({
                to: envelope.rcptTo[0].address,
                source: await text(stream),
            });
            callback();
        },
    });
    const listener = smtpServer.listen(0, "127.0.0.1");
    await once(listener, "listening");
    const listMails = to => mails.filter(mail => mail.to === to);
    return {
        url: `smtp://127.0.0.1:${listener.address().port}`,
        listMails,
        waitForResetCode: async to =>
            /code is (\d+)/.exec(
                (await waitUntil(() => listMails(to)[0])).source,
            )[1],
        stop: () => new Promise(resolve => smtpServer.close(resolve)),
    };
};
