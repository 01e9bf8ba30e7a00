import { useNavigation } from "@react-navigation/native";
import { useMemo } from "react";
import { formatQuantity } from "../../../rules/format.js";
import { Grid } from "../../Components/index.js";
import { formatRecentTime } from "../../Config/dates.js";
import { gradients } from "../../Config/theme.js";
import { useCatalogue, useCatalogueState } from "../../Hooks/useCatalogue.js";
import { useSession } from "../../Hooks/useSession.js";
import FigureCard from "./FigureCard.jsx";

const UNKNOWN_VALUE = "–";

const formatKnown = (value, formatValue) =>
    value === undefined ? UNKNOWN_VALUE : formatValue(value);

const HomeFigures = ({ dashboard }) => {
    const navigation = useNavigation();
    const { hasPermission, formatMoney, openShift } = useSession();
    const { isComplete, isIndexed } = useCatalogueState();
    const view = useCatalogue();
    // The count reads every product, so before indexing ends it would hold up the way to the till.
    const lowCount = useMemo(
        () => (isComplete && isIndexed ? view.countLowProducts() : undefined),
        [isComplete, isIndexed, view],
    );
    const isSeller = hasPermission("sales.create");

    const figures = [
        isSeller && {
            label: "Today's sales",
            value: formatKnown(dashboard.todaySales, formatMoney),
            icon: "trending-up",
            colors: gradients.green,
            destination: ["Sales"],
        },
        isSeller && {
            label: openShift
                ? `Shift since ${formatRecentTime(openShift.openedAt)}`
                : "Your shift",
            value: formatKnown(openShift, shift => (shift ? "Open" : "Closed")),
            icon: "clock",
            colors: gradients.blue,
            destination: ["Shift"],
        },
        hasPermission("products.view") && {
            label: "Low on stock",
            value: formatKnown(lowCount, formatQuantity),
            icon: "alert-triangle",
            colors: gradients.orange,
            destination: ["Products", { filter: "low" }],
        },
        isSeller && {
            label: "Waiting for approval",
            value: formatKnown(dashboard.pendingApprovalCount, formatQuantity),
            icon: "check-square",
            colors: gradients.violet,
            destination: hasPermission("approvals.decide")
                ? ["Approvals"]
                : ["Sales", { status: "pending_approval" }],
        },
        !isSeller &&
            hasPermission("orders.receive") && {
                label: "Orders on their way",
                value: formatKnown(
                    dashboard.incomingOrderCount,
                    formatQuantity,
                ),
                icon: "truck",
                colors: gradients.blue,
                destination: ["Orders"],
            },
        hasPermission("deliveries.viewOwn") && {
            label: "To deliver",
            value: formatKnown(dashboard.openDeliveryCount, formatQuantity),
            icon: "truck",
            colors: gradients.blue,
            destination: ["Deliveries"],
        },
    ].filter(Boolean);

    return (
        <Grid columnCount={Math.min(figures.length, 2)}>
            {figures.map(({ destination, ...figure }) => (
                <FigureCard
                    key={figure.icon}
                    {...figure}
                    onPress={() => navigation.navigate(...destination)}
                />
            ))}
        </Grid>
    );
};

export default HomeFigures;
