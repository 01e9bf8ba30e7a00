import { client } from "./client.js";

export const listPromotions = params => client.get("/promotions", { params });

export const createPromotion = promotion =>
    client.post("/promotions", promotion);

export const setPromotionStatus = ({ id, active }) =>
    client.patch(`/promotions/${id}`, { active });
