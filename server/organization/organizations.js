import { randomUUID } from "node:crypto";
import sql from "sql-template-tag";
import { ROLE_LABELS } from "../../rules/permissions.js";
import {
    branchSchema,
    organizationSchema,
    userSchema,
} from "../../rules/schemas/organization.js";
import { insertRow } from "../database/inserts.js";
import { updateRow } from "../database/statements.js";
import { HttpError } from "../http/errors.js";
import { buildBranchQuery, createBranch } from "./branches.js";
import { createUser } from "./users.js";

const resolveTimeZone = timeZone => {
    try {
        return new Intl.DateTimeFormat("en", {
            timeZone: timeZone.replaceAll(" ", "_"),
        }).resolvedOptions().timeZone;
    } catch {
        throw new HttpError(
            400,
            "invalid_input",
            `"${timeZone}" is not a time zone. Use a name such as America/Mexico_City.`,
        );
    }
};

const getOrganization = (db, user) =>
    db.queryRow(sql`select * from organizations where id = ${user.orgId}`);

/** Creates an organization with its first branch and its administrator. */
export const createOrganization = (
    db,
    { name, currency, timeZone, branchName, email, password },
) => {
    const orgId = randomUUID();
    const organization = organizationSchema.validateSync({
        name,
        currency,
        timeZone,
    });
    const branch = branchSchema.validateSync({
        id: randomUUID(),
        name: branchName,
    });
    const admin = userSchema.validateSync({
        id: randomUUID(),
        name: ROLE_LABELS.admin,
        email,
        password,
        role: "admin",
        branchIds: [branch.id],
    });
    return db.runTransaction(async tx => {
        await insertRow(tx, "organizations", {
            ...organization,
            id: orgId,
            timeZone: resolveTimeZone(organization.timeZone),
            createdAt: tx.now,
        });
        await createBranch(tx, { orgId }, branch);
        await createUser(tx, { orgId, orgBranchIds: [branch.id] }, admin);
        return { orgId, branchId: branch.id, adminId: admin.id };
    });
};

export const updateOrganization = async (tx, user, changes) => {
    await updateRow(tx, "organizations", user.orgId, {
        ...changes,
        timeZone: changes.timeZone && resolveTimeZone(changes.timeZone),
    });
    tx.queueSignal({ topic: "organization", orgId: user.orgId });
    return getOrganization(tx, user);
};

export const getProfile = async (db, user) => {
    const { id, orgId, name, email, role, branchIds, disabled } = user;
    return {
        user: { id, orgId, name, email, role, branchIds, disabled },
        organization: await getOrganization(db, user),
        branches: await db.queryRows(
            sql`${buildBranchQuery(user)} order by seq`,
        ),
    };
};
