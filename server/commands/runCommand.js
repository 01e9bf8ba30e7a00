import pg from "pg";
import { systemClock } from "../clock.js";
import { createDatabase } from "../database/database.js";

const NOT_RUNNING_HINT =
    "Start PostgreSQL 15 or later, or set DATABASE_URL to its address.";
const REFUSED_USER_HINT = `Run "sudo -u postgres createuser --createdb ${pg.defaults.user}", or set DATABASE_URL to a role with CREATEDB.`;
const AUTHORIZATION_CODES = ["28000", "28P01", "42501"];

/** Describes `error` in one line, with the remedy if PostgreSQL is down or refuses the user. */
const describeFailure = error => {
    if (error.code === "ECONNREFUSED" || error.syscall === "connect") {
        return `Cannot connect to PostgreSQL (${error.code}). ${NOT_RUNNING_HINT}`;
    }
    if (
        AUTHORIZATION_CODES.includes(error.code) ||
        error.message.startsWith("SASL")
    ) {
        return `PostgreSQL refused the user (${error.message}). ${REFUSED_USER_HINT}`;
    }
    return error.message;
};

/** Runs a command-line entry point; a failure prints one line and exits with status 1. */
export const runCommand = async command => {
    try {
        await command();
    } catch (error) {
        console.error(describeFailure(error));
        process.exit(1);
    }
};

export const runWithDatabase = async (databaseUrl, callback) => {
    const db = createDatabase({ databaseUrl, clock: systemClock });
    try {
        return await callback(db);
    } finally {
        await db.close();
    }
};
