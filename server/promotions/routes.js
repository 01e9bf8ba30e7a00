import { pageQuerySchema } from "../../rules/schemas/fields.js";
import {
    promotionSchema,
    promotionStatusSchema,
} from "../../rules/schemas/promotions.js";
import { handleAction, handleCreate, handleQuery } from "../http/handlers.js";
import {
    createPromotion,
    getPromotion,
    listPromotions,
    setPromotionStatus,
} from "./promotions.js";

export const promotionRoutes = [
    {
        method: "GET",
        url: "/promotions",
        summary: "List promotions, newest first",
        permission: "sales.create",
        query: pageQuerySchema,
        handler: handleQuery(listPromotions),
    },
    {
        method: "POST",
        url: "/promotions",
        summary: "Create a promotion, optionally replacing another",
        permission: "promotions.manage",
        body: promotionSchema,
        handler: handleCreate({
            table: "promotions",
            createRecord: createPromotion,
            getRecord: getPromotion,
        }),
    },
    {
        method: "PATCH",
        url: "/promotions/:id",
        summary: "Switch a promotion on or off",
        permission: "promotions.manage",
        body: promotionStatusSchema,
        handler: handleAction(setPromotionStatus, getPromotion),
    },
];
