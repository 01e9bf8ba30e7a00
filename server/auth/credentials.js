import sql from "sql-template-tag";
import { hasPermission } from "../../rules/permissions.js";
import { updateRow } from "../database/statements.js";
import { HttpError } from "../http/errors.js";
import { hashPassword, verifyPassword } from "./passwords.js";
import {
    ACTING_USER_QUERY,
    createSession,
    revokeUserSessions,
} from "./sessions.js";
import { clearFailures, verifyWithThrottle } from "./throttle.js";

const findUserByCredentials = async (db, { email, password }, ipAddress) => {
    const account = await db.queryRow(
        sql`select id, password_hash from users where email = ${email}`,
    );
    const isValid = await verifyWithThrottle(db, { email, ipAddress }, () =>
        verifyPassword(password, account?.passwordHash),
    );
    // The hash is compared again in case the password changed while it was being verified.
    return isValid
        ? db.queryRow(
              sql`${ACTING_USER_QUERY} where users.id = ${account.id} and password_hash = ${account.passwordHash}`,
          )
        : null;
};

export const signIn = async (db, credentials, ipAddress) => {
    const user = await findUserByCredentials(db, credentials, ipAddress);
    if (!user) {
        throw new HttpError(401, "wrong_credentials", "Wrong credentials");
    }
    if (user.disabled) {
        throw new HttpError(403, "account_disabled", "Account disabled");
    }
    return { user, session: await createSession(db, user.id) };
};

/** Stores a new password and ends the user's sessions, other than `exceptToken`. */
export const setPassword = async (tx, user, password, { exceptToken } = {}) => {
    await updateRow(tx, "users", user.id, {
        passwordHash: await hashPassword(password),
    });
    await tx.execute(
        sql`delete from password_resets where user_id = ${user.id}`,
    );
    await revokeUserSessions(tx, user.id, { exceptToken });
    await clearFailures(tx, user.email);
};

export const changePassword = async (
    db,
    user,
    { currentPassword, password },
    { ipAddress, token },
) => {
    if (
        !(await findUserByCredentials(
            db,
            { email: user.email, password: currentPassword },
            ipAddress,
        ))
    ) {
        throw new HttpError(
            403,
            "wrong_password",
            "The current password is wrong.",
        );
    }
    await db.runTransaction(tx =>
        setPassword(tx, user, password, { exceptToken: token }),
    );
};

const findAuthorizingManager = async ({ db, user, body, ip }, permission) => {
    if (hasPermission(user, permission)) {
        return user;
    }
    if (!body.manager) {
        throw new HttpError(403, "manager_required", "This needs a manager.");
    }
    const manager = await findUserByCredentials(db, body.manager, ip);
    if (
        !manager ||
        manager.disabled ||
        manager.orgId !== user.orgId ||
        !hasPermission(manager, permission)
    ) {
        throw new HttpError(
            403,
            "wrong_manager_credentials",
            "That is not a manager's email and password.",
        );
    }
    return manager;
};

/**
 * Wraps `handler` so that `request.manager` holds a user with `permission`: the signed-in
 * user, or the manager whose credentials are in the body. The action checks their branch.
 */
export const requireManager =
    (permission, handler) => async (request, reply) => {
        request.manager = await findAuthorizingManager(request, permission);
        return handler(request, reply);
    };
