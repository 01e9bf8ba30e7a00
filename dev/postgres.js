import { existsSync } from "node:fs";
import pg from "pg";
import { runWithDatabase } from "../server/commands/runCommand.js";

const SOCKET_DIRECTORIES = ["/var/run/postgresql", "/tmp"];
const UNKNOWN_DATABASE = "3D000";

const findLocalHost = () =>
    process.env.PGHOST ??
    SOCKET_DIRECTORIES.find(directory =>
        existsSync(`${directory}/.s.PGSQL.${process.env.PGPORT ?? 5432}`),
    ) ??
    "localhost";

/** The address of `databaseName` on the server of DATABASE_URL, or else on the local one. */
export const getDatabaseUrl = databaseName =>
    process.env.DATABASE_URL
        ? process.env.DATABASE_URL.replace(
              /^(\w+:\/\/[^/?]*)[^?]*/,
              `$1/${databaseName}`,
          )
        : `postgres:///${databaseName}?host=${encodeURIComponent(findLocalHost())}`;

const runAdminStatement = (databaseUrl, buildStatement) => {
    const { database } = new pg.Client({ connectionString: databaseUrl });
    return runWithDatabase(getDatabaseUrl("postgres"), db =>
        db.execute({ text: buildStatement(pg.escapeIdentifier(database)) }),
    );
};

export const createDatabaseIfMissing = async databaseUrl => {
    try {
        await runWithDatabase(databaseUrl, db =>
            db.execute({ text: "select 1" }),
        );
    } catch (error) {
        if (error.code !== UNKNOWN_DATABASE) {
            throw error;
        }
        await runAdminStatement(
            databaseUrl,
            name =>
                `create database ${name} template template0 encoding 'UTF8'`,
        );
    }
};

export const dropDatabase = databaseUrl =>
    runAdminStatement(
        databaseUrl,
        name => `drop database if exists ${name} with (force)`,
    );
