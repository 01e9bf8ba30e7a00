import { useState } from "react";
import { ChipGroup, Screen } from "../../Components/index.js";
import OrderList from "./OrderList.jsx";

const STATUS_OPTIONS = [
    { value: "in_transit", label: "To deliver" },
    { value: null, label: "All" },
];
const EMPTY = {
    icon: "truck",
    title: "No deliveries",
    message: "You will be notified when an order is assigned to you.",
};

const DeliveriesScreen = () => {
    const [status, setStatus] = useState("in_transit");
    return (
        <Screen
            title="Deliveries"
            hasList
            toolbar={
                <ChipGroup
                    label="Status"
                    options={STATUS_OPTIONS}
                    value={status}
                    onChange={setStatus}
                />
            }
        >
            <OrderList params={{ status }} empty={EMPTY} />
        </Screen>
    );
};

export default DeliveriesScreen;
