import { insertRow } from "../database/inserts.js";
import { updateRow } from "../database/statements.js";

export const signalOrderChange = (tx, { orgId }) =>
    tx.queueSignal({ topic: "orders", orgId });

/** Sets the order's status, with any other `changes`, and adds the step to its timeline. */
export const recordOrderStatus = async (tx, user, orderId, changes) => {
    await updateRow(tx, "orders", orderId, changes);
    await insertRow(tx, "order_events", {
        orderId,
        status: changes.status,
        driverId: changes.driverId,
        userId: user.id,
        createdAt: tx.now,
    });
    signalOrderChange(tx, user);
};
