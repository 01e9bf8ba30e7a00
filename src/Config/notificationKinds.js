const toSale = ({ refId }) => ["SaleDetail", { saleId: refId }];
const toOrder = ({ refId }) => ["OrderDetail", { orderId: refId }];

const NOTIFICATION_KINDS = {
    low_stock: {
        icon: "alert-triangle",
        tone: "warning",
        getDestination: ({ refId }) => ["ProductDetail", { productId: refId }],
    },
    low_stock_summary: {
        icon: "alert-triangle",
        tone: "warning",
        // The list shows only the active branch's stock.
        getDestination: ({ refId, branchId = refId }, { activeBranchId }) =>
            branchId === activeBranchId
                ? ["Products", { filter: "low" }]
                : ["BranchPicker"],
    },
    approval_requested: {
        icon: "check-square",
        tone: "violet",
        getDestination: () => ["Approvals"],
    },
    sale_approved: {
        icon: "check-circle",
        tone: "success",
        getDestination: toSale,
    },
    sale_rejected: { icon: "x-circle", tone: "danger", getDestination: toSale },
    order_assigned: { icon: "truck", tone: "brand", getDestination: toOrder },
    transfer_requested: {
        icon: "truck",
        tone: "rust",
        getDestination: toOrder,
    },
    deletion_requested: {
        icon: "user-x",
        tone: "danger",
        getDestination: () => ["DeletionRequests"],
    },
};

// A newer server can send a kind that this version does not know.
const UNKNOWN_KIND = {
    icon: "bell",
    tone: "brand",
    getDestination: () => ["Notifications"],
};

export const getNotificationKind = ({ kind }) =>
    NOTIFICATION_KINDS[kind] ?? UNKNOWN_KIND;
