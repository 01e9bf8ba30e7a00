import { getOrderTitle } from "../../../rules/orders.js";
import { orderSchema } from "../../../rules/schemas/orders.js";
import { createOrder, updateOrder } from "../../Api/orders.js";
import {
    Card,
    FormChoice,
    FormScreen,
    FormText,
} from "../../Components/index.js";
import {
    toInputText,
    toOptions,
    toRecordOptions,
} from "../../Config/labels.js";
import { useSession } from "../../Hooks/useSession.js";
import { useSubmitForm } from "../../Hooks/useSubmitForm.js";
import OrderLineFields from "./OrderLineFields.jsx";
import { useDrivers } from "./useDrivers.js";

const KIND_OPTIONS = toOptions({
    replenishment: "A supplier",
    transfer: "A branch",
});

const getDefaultValues = (order, branchId) => ({
    ...(order && { id: order.id }),
    kind: order?.kind ?? "replenishment",
    supplierName: order?.supplierName ?? "",
    fromBranchId: order?.fromBranchId ?? null,
    toBranchId: order?.toBranchId ?? branchId,
    driverId: order?.driverId ?? null,
    lines:
        order?.lines.map(({ productId, name, note, qtyOrdered }) => ({
            productId,
            name,
            note,
            qtyOrdered: toInputText(qtyOrdered),
        })) ?? [],
});

const OrderFormScreen = ({ navigation, route }) => {
    const { order } = route.params;
    const { activeBranchId, branches } = useSession();
    const { data: drivers = [] } = useDrivers();
    const branchOptions = toRecordOptions(
        branches.filter(branch => branch.active),
    );
    const form = useSubmitForm({
        schema: orderSchema,
        defaultValues: getDefaultValues(order, activeBranchId),
        request: order ? updateOrder : createOrder,
        onSuccess: ({ id }) =>
            order
                ? navigation.goBack()
                : navigation.replace("OrderDetail", { orderId: id }),
    });
    return (
        <FormScreen
            form={form}
            title={order ? `Edit ${getOrderTitle(order)}` : "New order"}
            submitLabel="Save draft"
        >
            <Card>
                {branchOptions.length > 1 && (
                    <FormChoice
                        form={form}
                        name="kind"
                        label="Source"
                        options={KIND_OPTIONS}
                    />
                )}
                {form.watch("kind") === "transfer" ? (
                    <FormChoice
                        form={form}
                        name="fromBranchId"
                        label="From"
                        options={branchOptions}
                    />
                ) : (
                    <FormText
                        form={form}
                        name="supplierName"
                        label="Supplier"
                        autoCapitalize="words"
                    />
                )}
                <FormChoice
                    form={form}
                    name="toBranchId"
                    label="To"
                    options={branchOptions}
                />
                {drivers.length > 0 && (
                    <FormChoice
                        form={form}
                        name="driverId"
                        label="Driver"
                        options={[
                            { value: null, label: "None" },
                            ...toRecordOptions(drivers),
                        ]}
                    />
                )}
            </Card>
            <OrderLineFields form={form} />
        </FormScreen>
    );
};

export default OrderFormScreen;
