import pg from "pg";
import sql from "sql-template-tag";

const CHANNEL = "live_signals";
const BATCH_DELAY_MS = 50;
const RECONNECT_DELAY_MS = 1000;
// Keeps a payload under PostgreSQL's 8,000 bytes.
const MAX_SIGNALS_PER_PAYLOAD = 30;

/**
 * Carries committed transactions' signals to every process's hub through LISTEN/NOTIFY.
 * They are batched and sent outside the transaction, because NOTIFY serializes commits.
 */
export const startSignalRelay = async ({ db, databaseUrl, liveHub }) => {
    const pendingSignals = new Set();
    let publishTimer = null;
    let reconnectTimer = null;
    let listener = null;
    let isStopped = false;

    const reportError = error => db.events.emit("connectionError", error);

    const publishSignals = async () => {
        publishTimer = null;
        while (pendingSignals.size > 0) {
            const batch = [...pendingSignals].slice(0, MAX_SIGNALS_PER_PAYLOAD);
            batch.forEach(signal => pendingSignals.delete(signal));
            try {
                await db.execute(
                    sql`select pg_notify(${CHANNEL}, ${`[${batch.join()}]`})`,
                );
            } catch (error) {
                reportError(error);
                batch.forEach(signal => pendingSignals.add(signal));
                schedulePublish(RECONNECT_DELAY_MS);
                return;
            }
        }
    };

    const schedulePublish = delayMs => {
        if (!isStopped) {
            publishTimer ??= setTimeout(publishSignals, delayMs);
        }
    };

    const connectListener = async () => {
        listener = new pg.Client({
            connectionString: databaseUrl,
            keepAlive: true,
        });
        listener.on("error", reportError);
        listener.on("notification", ({ payload }) =>
            liveHub.deliverSignals(JSON.parse(payload)),
        );
        listener.once("end", () => {
            if (!isStopped) {
                reconnectTimer = setTimeout(
                    () => connectListener().catch(reportError),
                    RECONNECT_DELAY_MS,
                );
            }
        });
        await listener.connect();
        await listener.query(`listen ${CHANNEL}`);
        liveHub.requestCatchUp();
    };

    db.events.on("signal", signal => {
        pendingSignals.add(JSON.stringify(signal));
        schedulePublish(BATCH_DELAY_MS);
    });
    await connectListener();

    const stop = async () => {
        isStopped = true;
        clearTimeout(publishTimer);
        clearTimeout(reconnectTimer);
        await publishSignals();
        await listener.end();
    };
    return { stop };
};
