import { randomInt } from "node:crypto";
import sql from "sql-template-tag";
import { RuleError } from "../../rules/errors.js";
import { addMinutes } from "../clock.js";
import { HttpError } from "../http/errors.js";
import { enqueueJob } from "../jobs/queue.js";
import { setPassword } from "./credentials.js";
import { hashPassword, verifyPassword } from "./passwords.js";
import { getResetThrottleKey, verifyWithThrottle } from "./throttle.js";

const CODE_LENGTH = 8;
const CODE_LIFETIME_MINUTES = 15;
const RESEND_INTERVAL_MINUTES = 1;
const MAX_ATTEMPT_COUNT = 5;

const createInvalidCodeError = () =>
    new HttpError(
        400,
        "invalid_code",
        "That code is wrong or has expired. Ask for a new one.",
    );

/** The lookup runs in a job, so neither the reply nor its timing reveals whether the account exists. */
export const requestResetCode = async (db, mailer, email) => {
    if (!mailer) {
        throw new RuleError(
            "mail_not_configured",
            "This server sends no email. Ask your administrator for a new password.",
        );
    }
    await enqueueJob(db, "sendResetCode", { email });
};

export const sendResetCode = async ({ db, mailer }, { email }) => {
    const user = await db.queryRow(
        sql`select id from users where email = ${email} and not disabled`,
    );
    if (!user) {
        return;
    }
    const code = String(randomInt(10 ** CODE_LENGTH)).padStart(
        CODE_LENGTH,
        "0",
    );
    const codeHash = await hashPassword(code);
    const storedCount = await db.execute(sql`
        insert into password_resets (user_id, code_hash, created_at) values (${user.id}, ${codeHash}, ${db.now})
        on conflict (user_id) do update
        set code_hash = excluded.code_hash, created_at = excluded.created_at, attempt_count = 0
        where password_resets.created_at <= ${addMinutes(db.now, -RESEND_INTERVAL_MINUTES)}`);
    if (storedCount === 0) {
        return;
    }
    try {
        await mailer.sendMail({
            to: email,
            subject: "Your Tillgrove reset code",
            text: `Your code is ${code}.\n\nIt works once, for ${CODE_LIFETIME_MINUTES} minutes. If you did not ask for it, ignore this email.`,
        });
    } catch (error) {
        // Otherwise the resend interval would turn the job's retry into a no-op.
        await db.execute(
            sql`delete from password_resets where code_hash = ${codeHash}`,
        );
        throw error;
    }
};

const spendAttempt = (db, email) =>
    db.queryRow(sql`
        update password_resets set attempt_count = attempt_count + 1
        where user_id = (select id from users where email = ${email} and not disabled)
            and attempt_count < ${MAX_ATTEMPT_COUNT}
            and created_at > ${addMinutes(db.now, -CODE_LIFETIME_MINUTES)}
        returning user_id, code_hash`);

export const resetPassword = async (
    db,
    { email, code, password },
    ipAddress,
) => {
    let reset;
    // Counted apart from sign-in failures, or forgetting a password would block resetting it.
    const attempt = { email: getResetThrottleKey(email), ipAddress };
    const isValid = await verifyWithThrottle(db, attempt, async () => {
        reset = await spendAttempt(db, email);
        return verifyPassword(code.replace(/[\s-]/g, ""), reset?.codeHash);
    });
    if (!isValid) {
        throw createInvalidCodeError();
    }
    await db.runTransaction(async tx => {
        const consumedCount = await tx.execute(
            sql`delete from password_resets where code_hash = ${reset.codeHash}`,
        );
        if (consumedCount === 0) {
            throw createInvalidCodeError();
        }
        await setPassword(tx, { id: reset.userId, email }, password);
    });
};
