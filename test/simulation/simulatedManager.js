import { setTimeout as sleep } from "node:timers/promises";
import {
    archiveAndRestoreProduct,
    changePrice,
    replaceSeasonalProduct,
    replenishStock,
    startPromotion,
    transferStock,
} from "./catalogueActions.js";
import { createManagerClient } from "./managerClient.js";
import {
    closeCashierShift,
    collectDebt,
    decideApprovals,
    returnSaleLine,
    voidSale,
} from "./moneyActions.js";

const POLL_INTERVAL_MS = 20;

// Paced by confirmed sales instead of time, so that the mix is the same on a slow machine.
const SCHEDULE = [
    { runAction: decideApprovals, intervalSaleCount: 10 },
    { runAction: replenishStock, intervalSaleCount: 40 },
    { runAction: returnSaleLine, intervalSaleCount: 40 },
    { runAction: collectDebt, intervalSaleCount: 60 },
    { runAction: transferStock, intervalSaleCount: 60 },
    { runAction: voidSale, intervalSaleCount: 80 },
    { runAction: changePrice, intervalSaleCount: 100 },
    { runAction: archiveAndRestoreProduct, intervalSaleCount: 100 },
    { runAction: closeCashierShift, intervalSaleCount: 100 },
    { runAction: replaceSeasonalProduct, intervalSaleCount: 200 },
    { runAction: startPromotion, intervalSaleCount: 300 },
];

/** A manager whose actions all run at once, beside the tills. */
export const createSimulatedManager = (simulation, random) => {
    const { shop, tally } = simulation;
    const context = {
        manager: createManagerClient(simulation, random),
        random,
        shop,
        tally,
    };

    const repeatAction = async ({ runAction, intervalSaleCount }) => {
        let dueSaleCount = intervalSaleCount;
        while (simulation.isTrading()) {
            if (tally.getConfirmedCount() >= dueSaleCount) {
                dueSaleCount += intervalSaleCount;
                await runAction(context);
            }
            await sleep(POLL_INTERVAL_MS);
        }
    };

    return {
        runTrade: () => Promise.all(SCHEDULE.map(repeatAction)),
        decideApprovals: () => decideApprovals(context),
    };
};
