import sql from "sql-template-tag";
import { lockProducts } from "../catalogue/products.js";
import { addDays, getBusinessDay, getDayStart } from "../clock.js";
import { insertRow } from "../database/inserts.js";
import { queryPage } from "../database/pagination.js";
import { HttpError, requireRecord } from "../http/errors.js";

export const PROMOTION_COLUMNS = sql`
    id, org_id, name, kind, value, buy_qty, get_qty, product_ids,
    starts_at, ends_at, active, deactivated_at, created_at`;

const buildPromotionQuery = user =>
    sql`select ${PROMOTION_COLUMNS} from promotions where org_id = ${user.orgId}`;

const addBusinessDays = (promotion, { timeZone }) => ({
    firstDay: getBusinessDay(promotion.startsAt, timeZone),
    lastDay: getBusinessDay(promotion.endsAt, timeZone),
    ...promotion,
});

const resolvePeriod = (
    { startsAt, endsAt, firstDay, lastDay },
    { timeZone },
) => {
    const period = {
        startsAt: new Date(startsAt ?? getDayStart(firstDay, timeZone)),
        endsAt: new Date(
            endsAt ?? getDayStart(addDays(lastDay, 1), timeZone) - 1,
        ),
    };
    if (period.endsAt < period.startsAt) {
        throw new HttpError(
            400,
            "invalid_input",
            "The end cannot be before the start.",
        );
    }
    return period;
};

export const findPromotions = async (db, user, promotionIds) =>
    promotionIds.length === 0
        ? []
        : db.queryRows(
              sql`${buildPromotionQuery(user)} and id = any (${promotionIds})`,
          );

export const getPromotion = async (db, user, promotionId) => {
    const [promotion] = await findPromotions(db, user, [promotionId]);
    return addBusinessDays(requireRecord(promotion, "promotion"), user);
};

export const listPromotions = async (db, user, page) => {
    const { items, next } = await queryPage(db, {
        query: buildPromotionQuery(user),
        orderBy: ["created_at", "id"],
        isDescending: true,
        page,
    });
    return {
        items: items.map(promotion => addBusinessDays(promotion, user)),
        next,
    };
};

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
    { replacesId, firstDay, lastDay, ...promotion },
) => {
    await lockProducts(tx, user, promotion.productIds ?? []);
    if (replacesId) {
        await setPromotionStatus(tx, user, replacesId, { active: false });
    }
    await insertRow(tx, "promotions", {
        ...promotion,
        ...resolvePeriod({ firstDay, lastDay, ...promotion }, user),
        orgId: user.orgId,
        createdAt: tx.now,
    });
    tx.queueSignal({ topic: "catalogue", orgId: user.orgId });
};
