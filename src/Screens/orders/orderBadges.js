import { ORDER_STATUS_LABELS } from "../../../rules/orders.js";

const STATUS_TONES = {
    draft: "muted",
    sent: "warning",
    in_transit: "brand",
    delivered: "violet",
    received: "success",
    cancelled: "danger",
};

export const getStatusBadge = ({ status }) => ({
    label: ORDER_STATUS_LABELS[status],
    tone: STATUS_TONES[status],
});
