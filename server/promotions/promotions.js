import sql from "sql-template-tag";
import { lockProducts } from "../catalogue/products.js";
import { queryPage } from "../database/pagination.js";
import { insertRow } from "../database/statements.js";
import { requireRecord } from "../http/errors.js";

export const PROMOTION_COLUMNS = sql`
    id, org_id, name, kind, value, buy_qty, get_qty, product_ids,
    starts_at, ends_at, active, deactivated_at, created_at`;

const buildPromotionQuery = user =>
    sql`select ${PROMOTION_COLUMNS} from promotions where org_id = ${user.orgId}`;

export const findPromotions = async (db, user, promotionIds) =>
    promotionIds.length === 0
        ? []
        : db.queryRows(
              sql`${buildPromotionQuery(user)} and id = any (${promotionIds})`,
          );

export const getPromotion = async (db, user, promotionId) => {
    const [promotion] = await findPromotions(db, user, [promotionId]);
    return requireRecord(promotion, "promotion");
};

export const listPromotions = (db, user, page) =>
    queryPage(db, {
        query: buildPromotionQuery(user),
        orderBy: ["created_at", "id"],
        isDescending: true,
        page,
    });

export const setPromotionStatus = async (tx, user, promotionId, { active }) => {
    await getPromotion(tx, user, promotionId);
    await tx.execute(sql`
        update promotions set active = ${active}, deactivated_at = ${active ? null : tx.now}
        where id = ${promotionId} and active <> ${active}`);
    tx.queueSignal({ topic: "catalogue", orgId: user.orgId });
};

/** Saved terms never change: an edit creates a promotion and deactivates `replacesId`. */
export const createPromotion = async (
    tx,
    user,
    { replacesId, ...promotion },
) => {
    await lockProducts(tx, user, promotion.productIds ?? []);
    if (replacesId) {
        await setPromotionStatus(tx, user, replacesId, { active: false });
    }
    await insertRow(tx, "promotions", {
        ...promotion,
        orgId: user.orgId,
        createdAt: tx.now,
    });
    tx.queueSignal({ topic: "catalogue", orgId: user.orgId });
};
