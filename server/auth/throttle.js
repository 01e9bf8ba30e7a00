import sql from "sql-template-tag";
import { addMinutes } from "../clock.js";
import { insertRow } from "../database/inserts.js";
import { HttpError } from "../http/errors.js";

const WINDOW_MINUTES = 15;
const MAX_FAILURES_PER_EMAIL_AND_ADDRESS = 10;
// Higher, so that one stranger cannot lock a user out, nor one user the whole shop.
const MAX_FAILURES_PER_EMAIL = 50;
const MAX_FAILURES_PER_ADDRESS = 200;

const getWindowStart = db => addMinutes(db.now, -WINDOW_MINUTES);

const assertBelowFailureLimit = async (db, { email, ipAddress }) => {
    const { isLimitReached } = await db.queryRow(sql`
        select count(*) filter (where email = ${email} and ip_address = ${ipAddress}) >= ${MAX_FAILURES_PER_EMAIL_AND_ADDRESS}
            or count(*) filter (where email = ${email}) >= ${MAX_FAILURES_PER_EMAIL}
            or count(*) filter (where ip_address = ${ipAddress}) >= ${MAX_FAILURES_PER_ADDRESS}
            as is_limit_reached
        from sign_in_failures
        where (email = ${email} or ip_address = ${ipAddress}) and failed_at > ${getWindowStart(db)}`);
    if (isLimitReached) {
        throw new HttpError(
            429,
            "too_many_attempts",
            `Too many failed attempts. Try again in ${WINDOW_MINUTES} minutes.`,
        );
    }
};

/** Runs `verifySecret` under the sign-in limit and returns its result. Only failures count. */
export const verifyWithThrottle = async (db, attempt, verifySecret) => {
    await assertBelowFailureLimit(db, attempt);
    const isValid = await verifySecret();
    // Parallel guesses all pass the first check; this one withholds their results.
    await assertBelowFailureLimit(db, attempt);
    if (!isValid) {
        await insertRow(db, "sign_in_failures", {
            ...attempt,
            failedAt: db.now,
        });
    }
    return isValid;
};

export const getResetThrottleKey = email => `reset ${email}`;

export const clearFailures = (db, email) =>
    db.execute(
        sql`delete from sign_in_failures where email in (${email}, ${getResetThrottleKey(email)})`,
    );

export const deleteOldFailures = ({ db }) =>
    db.execute(
        sql`delete from sign_in_failures where failed_at <= ${getWindowStart(db)}`,
    );
