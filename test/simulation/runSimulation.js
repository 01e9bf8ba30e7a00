import { dropDatabase } from "../../dev/postgres.js";
import { createRandom } from "../../dev/random.js";
import { runWithDatabase } from "../../server/commands/runCommand.js";
import { createTestDatabase } from "../support/testServer.js";
import { countTrade } from "./countTrade.js";
import { createServerCluster } from "./serverCluster.js";
import { runServerFaults } from "./serverFaults.js";
import { createSimulatedManager } from "./simulatedManager.js";
import { createSimulatedShop } from "./simulatedShop.js";
import { startSimulatedTill } from "./simulatedTill.js";
import { createTally } from "./tally.js";
import { findCatalogueViolations } from "./verifyCatalogue.js";
import { findCreateViolations, findSaleViolations } from "./verifySales.js";
import { findServerViolations } from "./verifyServers.js";

/** The state that the tills, the manager and the fault injectors share. */
const createSimulation = ({ cluster, shop, saleCount }) => {
    const simulation = {
        cluster,
        shop,
        saleCount,
        tally: createTally(),
        faultCounts: {},
        lateDeliveries: new Set(),
        isInjectingFaults: true,
        isTrading: () =>
            simulation.isInjectingFaults &&
            simulation.tally.getConfirmedCount() < saleCount,
        countFault: fault => {
            simulation.faultCounts[fault] =
                (simulation.faultCounts[fault] ?? 0) + 1;
        },
    };
    return simulation;
};

/** Waits for `tasks`, then stops the faults. If one task fails, the others end before it rejects. */
const finishTrade = async (simulation, tasks) => {
    try {
        await Promise.all(tasks);
    } finally {
        simulation.isInjectingFaults = false;
        await Promise.allSettled(tasks);
        await Promise.all(simulation.lateDeliveries);
    }
};

const simulateOnDatabase = async (
    db,
    databaseUrl,
    { seed, saleCount, rewriteRequest },
) => {
    const createActorRandom = actorName => createRandom(`${seed} ${actorName}`);
    const cluster = createServerCluster({ db, databaseUrl, rewriteRequest });
    const tills = [];
    try {
        await cluster.startServers();
        const shop = await createSimulatedShop(
            { db, url: cluster.runningServers[0].url },
            createActorRandom("shop"),
        );
        const simulation = createSimulation({
            cluster,
            shop,
            saleCount,
        });
        const { tally, faultCounts } = simulation;
        const manager = createSimulatedManager(
            simulation,
            createActorRandom("manager"),
        );
        for (const session of shop.cashierSessions) {
            tills.push(
                await startSimulatedTill(
                    simulation,
                    createActorRandom(`till ${tills.length}`),
                    session,
                ),
            );
        }

        await finishTrade(simulation, [
            ...tills.map(till => till.runTrade()),
            manager.runTrade(),
            runServerFaults(simulation, createActorRandom("servers")),
        ]);
        await Promise.all(tills.map(till => till.drainQueue()));
        await manager.decideApprovals();
        await Promise.all(tills.map(till => till.syncCatalogue()));
        await cluster.stopServers("SIGTERM");

        const violations = await Promise.all([
            findSaleViolations(db, tally),
            findCreateViolations(db, tally),
            findServerViolations({ db, databaseUrl, cluster }),
            ...tills.map(till => findCatalogueViolations(db, till)),
        ]);
        return {
            confirmedCount: tally.getConfirmedCount(),
            faultCounts,
            tradeCounts: await countTrade(db),
            violations: violations.flat(),
        };
    } finally {
        tills.forEach(till => till.stop());
        await cluster.stopServers("SIGKILL");
    }
};

/**
 * Trades under faults until the tills have confirmed `saleCount` sales, then checks the result.
 * `seed` fixes each actor's random sequence, but not how the processes interleave.
 * `rewriteRequest(config)` may alter each request on its way to a server.
 */
export const runSimulation = async options => {
    const databaseUrl = await createTestDatabase();
    try {
        return await runWithDatabase(databaseUrl, db =>
            simulateOnDatabase(db, databaseUrl, options),
        );
    } finally {
        await dropDatabase(databaseUrl);
    }
};
