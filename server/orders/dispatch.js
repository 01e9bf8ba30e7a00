import Big from "big.js";
import { formatCount } from "../../rules/format.js";
import { describeOrderRoute, getOrderTitle } from "../../rules/orders.js";
import { updateRow } from "../database/statements.js";
import { resolveNotifications } from "../notifications/inbox.js";
import { notifyUsers } from "../notifications/notify.js";
import { assertBranchActive } from "../organization/branches.js";
import { moveStock } from "../stock/moveStock.js";
import { assertDriverExists, lockOrderForAction } from "./orderQueries.js";
import { recordOrderStatus, signalOrderChange } from "./orderStatus.js";

const changeReservation = (tx, user, { fromBranchId, lines }, sign) =>
    moveStock(tx, user, {
        changes: lines.map(({ productId, qtyOrdered }) => ({
            productId,
            branchId: fromBranchId,
            reserved: Big(qtyOrdered).times(sign),
        })),
    });

const dispatchToDriver = async (tx, user, order, driverId) => {
    const { id: refId, orgId } = order;
    await assertDriverExists(tx, user, driverId);
    await recordOrderStatus(tx, user, order.id, {
        status: "in_transit",
        driverId,
    });
    await resolveNotifications(tx, { orgId, kind: "order_assigned", refId });
    await notifyUsers(tx, { orgId, userIds: [driverId] }, [
        {
            kind: "order_assigned",
            refId,
            title: `${getOrderTitle(order)} is assigned to you`,
            body: `${describeOrderRoute(order)}, ${formatCount(order.lineCount, "product")}.`,
        },
    ]);
};

export const sendOrder = async (tx, user, orderId) => {
    const order = await lockOrderForAction(tx, user, orderId, "send");
    await assertBranchActive(tx, order.toBranchId);
    if (order.kind === "transfer") {
        await changeReservation(tx, user, order, 1);
    }
    await recordOrderStatus(tx, user, orderId, { status: "sent" });
    await resolveNotifications(tx, {
        orgId: user.orgId,
        kind: "transfer_requested",
        refId: orderId,
    });
    if (order.driverId) {
        await dispatchToDriver(tx, user, order, order.driverId);
    }
};

export const assignDriver = async (tx, user, orderId, { driverId }) => {
    const order = await lockOrderForAction(tx, user, orderId, "assign");
    if (order.status === "draft") {
        await assertDriverExists(tx, user, driverId);
        await updateRow(tx, "orders", orderId, { driverId });
        signalOrderChange(tx, user);
    } else if (order.driverId !== driverId) {
        await dispatchToDriver(tx, user, order, driverId);
    }
};

export const deliverOrder = async (tx, user, orderId) => {
    await lockOrderForAction(tx, user, orderId, "deliver");
    await recordOrderStatus(tx, user, orderId, { status: "delivered" });
    await resolveNotifications(tx, {
        orgId: user.orgId,
        kind: "order_assigned",
        refId: orderId,
    });
};

export const cancelOrder = async (tx, user, orderId) => {
    const order = await lockOrderForAction(tx, user, orderId, "cancel");
    if (order.kind === "transfer" && order.status === "sent") {
        await changeReservation(tx, user, order, -1);
    }
    await recordOrderStatus(tx, user, orderId, { status: "cancelled" });
};
