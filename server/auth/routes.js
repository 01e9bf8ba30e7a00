import {
    credentialsSchema,
    passwordChangeSchema,
    passwordResetSchema,
    resetRequestSchema,
} from "../../rules/schemas/auth.js";
import { handleQuery } from "../http/handlers.js";
import { getProfile } from "../organization/organizations.js";
import { changePassword, signIn } from "./credentials.js";
import { requestResetCode, resetPassword } from "./passwordReset.js";
import { readBearerToken, revokeSession } from "./sessions.js";

const MAX_RESET_REQUESTS_PER_MINUTE = 20;

export const authRoutes = [
    {
        method: "POST",
        url: "/auth/login",
        summary: "Sign in",
        permission: "public",
        body: credentialsSchema,
        handler: async ({ db, body, ip }) => {
            const { user, session } = await signIn(db, body, ip);
            return { ...session, ...(await getProfile(db, user)) };
        },
    },
    {
        method: "POST",
        url: "/auth/logout",
        summary: "Revoke this token",
        permission: "account.use",
        handler: async ({ db, headers }) => {
            await revokeSession(db, readBearerToken(headers));
            return {};
        },
    },
    {
        method: "GET",
        url: "/auth/profile",
        summary: "Get the signed-in user, the organization and its branches",
        permission: "account.use",
        handler: handleQuery(getProfile),
    },
    {
        method: "POST",
        url: "/auth/password",
        summary: "Change one's own password",
        permission: "account.use",
        body: passwordChangeSchema,
        handler: async ({ db, user, body, ip, headers }) => {
            await changePassword(db, user, body, {
                ipAddress: ip,
                token: readBearerToken(headers),
            });
            return {};
        },
    },
    {
        method: "POST",
        url: "/auth/reset-code",
        summary: "Email a password reset code",
        permission: "public",
        body: resetRequestSchema,
        options: {
            config: { rateLimit: { max: MAX_RESET_REQUESTS_PER_MINUTE } },
        },
        handler: async ({ db, mailer, body }) => {
            await requestResetCode(db, mailer, body.email);
            return {};
        },
    },
    {
        method: "POST",
        url: "/auth/reset-password",
        summary: "Set a new password with an emailed code",
        permission: "public",
        body: passwordResetSchema,
        handler: async ({ db, body, ip }) => {
            await resetPassword(db, body, ip);
            return {};
        },
    },
];
