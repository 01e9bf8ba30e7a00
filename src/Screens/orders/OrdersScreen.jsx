import { useState } from "react";
import { ORDER_STATUS_LABELS } from "../../../rules/orders.js";
import { ChipGroup, Screen } from "../../Components/index.js";
import { toOptions } from "../../Config/labels.js";
import { useSession } from "../../Hooks/useSession.js";
import OrderList from "./OrderList.jsx";

const STATUS_OPTIONS = [
    { value: null, label: "All" },
    ...toOptions(ORDER_STATUS_LABELS),
];
const NO_MATCH = {
    icon: "truck",
    title: "No orders with this status",
    message: "Choose All to see the rest.",
};

const OrdersScreen = ({ navigation, route }) => {
    const { activeBranchId: branchId, hasPermission } = useSession();
    const [status, setStatus] = useState(route.params?.status ?? null);
    const canManage = hasPermission("orders.manage");
    const addOrder = () => navigation.navigate("OrderForm", {});
    const noOrders = {
        icon: "truck",
        title: "No orders yet",
        message:
            "Orders from suppliers and transfers between branches will be listed here.",
        action: canManage && {
            label: "Create the first order",
            onPress: addOrder,
        },
    };
    return (
        <Screen
            title="Orders"
            hasList
            addAction={canManage && { label: "New order", onPress: addOrder }}
            toolbar={
                <ChipGroup
                    label="Status"
                    scrolls
                    options={STATUS_OPTIONS}
                    value={status}
                    onChange={setStatus}
                />
            }
        >
            <OrderList
                params={{ branchId, status }}
                empty={status ? NO_MATCH : noOrders}
            />
        </Screen>
    );
};

export default OrdersScreen;
