import sql from "sql-template-tag";
import { formatCount, formatQuantity } from "../../rules/format.js";
import { isLowStock } from "../../rules/stock.js";
import { getBusinessDay } from "../clock.js";
import { notifyPermittedUsers } from "../notifications/notify.js";

const buildProductMessage = ({
    productId,
    name,
    branchName,
    quantity,
    minQuantity,
}) => ({
    kind: "low_stock",
    refId: productId,
    title: `${name} is low`,
    body: `${formatQuantity(quantity)} left at ${branchName}. The minimum is ${formatQuantity(minQuantity)}.`,
});

const buildSummaryMessage = (branchId, products) => ({
    kind: "low_stock_summary",
    refId: branchId,
    title: `${formatCount(products.length, "product")} low on stock`,
    body: `See the low-stock list for ${products[0].branchName}.`,
});

/** Notifies the branch's managers of low `levels`, once per product, branch and business day. */
export const alertLowStock = async (tx, user, levels, { summarizeAlerts }) => {
    const lowLevels = levels.filter(isLowStock);
    if (lowLevels.length === 0) {
        return;
    }
    const today = getBusinessDay(tx.now, user.timeZone);
    const dueLevels = lowLevels.filter(level => level.lowAlertDay !== today);
    for (const branchId of new Set(dueLevels.map(level => level.branchId))) {
        const productIds = dueLevels
            .filter(level => level.branchId === branchId)
            .map(level => level.productId);
        const products = await tx.queryRows(sql`
            update stock set low_alert_day = ${today}
            where branch_id = ${branchId} and product_id = any (${productIds})
            returning product_id, quantity, min_quantity,
                (select name from products where id = product_id),
                (select name from branches where id = branch_id) as branch_name`);
        const messages = summarizeAlerts
            ? [buildSummaryMessage(branchId, products)]
            : products.map(buildProductMessage);
        await notifyPermittedUsers(
            tx,
            { orgId: user.orgId, branchId, permission: "orders.manage" },
            messages,
        );
    }
};
