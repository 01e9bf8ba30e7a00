import { setTimeout as sleep } from "node:timers/promises";

const MIN_FAULT_COUNT = 8;
const MAX_SALES_BETWEEN_FAULTS = 500;
const POLL_INTERVAL_MS = 5;

/** Cuts a busy server's database connections, or kills it, at even steps of the confirmed sale count. */
export const runServerFaults = async (simulation, random) => {
    const { cluster, tally, saleCount, countFault } = simulation;
    const faults = [
        ["database connection cuts", cluster.cutDatabaseConnections],
        ["server kills", cluster.killAndRestartServer],
        ["database connection cuts", cluster.cutDatabaseConnections],
    ];
    const salesBetweenFaults = Math.min(
        saleCount / MIN_FAULT_COUNT,
        MAX_SALES_BETWEEN_FAULTS,
    );
    let injectedCount = 0;
    while (simulation.isTrading()) {
        const server = random.drawItem(cluster.runningServers);
        const isDue =
            tally.getConfirmedCount() >=
            (injectedCount + 1) * salesBetweenFaults;
        if (isDue && server.activeRequestCount > 0) {
            const [fault, injectFault] = faults[injectedCount % faults.length];
            injectedCount += 1;
            countFault(fault);
            await injectFault(server);
        }
        await sleep(POLL_INTERVAL_MS);
    }
};
