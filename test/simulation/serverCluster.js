import sql from "sql-template-tag";
import { startServerProcess } from "../support/serverProcess.js";
import { createTimeoutError, sendHttpRequest } from "../support/tillRuntime.js";

const SERVER_NAMES = ["server-a", "server-b"];
const STOP_EXIT_CODES = { SIGKILL: null, SIGTERM: 0 };

const isProcessRunning = pid => {
    try {
        return process.kill(pid, 0);
    } catch {
        return false;
    }
};

/** Runs two production server processes on one database, and balances requests between them. */
export const createServerCluster = ({
    db,
    databaseUrl,
    rewriteRequest = config => config,
}) => {
    const runningServers = [];
    const startedServers = [];
    const crashes = [];
    let sentCount = 0;

    const startServer = async name => {
        const serverProcess = await startServerProcess({
            DATABASE_URL: databaseUrl,
            PGAPPNAME: name,
            RATE_LIMIT: "1000000",
        });
        const server = { ...serverProcess, name, activeRequestCount: 0 };
        runningServers.push(server);
        startedServers.push(server);
    };

    const stopServer = async (server, signal) => {
        runningServers.splice(runningServers.indexOf(server), 1);
        const wasRunning = isProcessRunning(server.pid);
        const exitCode = await server.stop(signal);
        if (!wasRunning || exitCode !== STOP_EXIT_CODES[signal]) {
            crashes.push({ name: server.name, wasRunning, signal, exitCode });
        }
    };

    return {
        runningServers,
        crashes,
        listLogLines: () =>
            startedServers.flatMap(server => server.getOutput().split("\n")),
        startServers: () => Promise.all(SERVER_NAMES.map(startServer)),
        stopServers: signal =>
            Promise.all(
                [...runningServers].map(server => stopServer(server, signal)),
            ),

        sendRequest: async config => {
            sentCount += 1;
            const server = runningServers[sentCount % runningServers.length];
            // A crashed server's port may already belong to another process.
            if (!isProcessRunning(server.pid)) {
                throw createTimeoutError(config);
            }
            server.activeRequestCount += 1;
            try {
                return await sendHttpRequest({
                    ...rewriteRequest(config),
                    baseURL: server.url,
                });
            } finally {
                server.activeRequestCount -= 1;
            }
        },

        killAndRestartServer: async server => {
            await stopServer(server, "SIGKILL");
            await startServer(server.name);
        },

        cutDatabaseConnections: server =>
            db.execute(sql`
                select pg_terminate_backend(pid) from pg_stat_activity
                where datname = current_database() and application_name = ${server.name}`),
    };
};
