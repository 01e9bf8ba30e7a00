import { useWatch } from "react-hook-form";
import { parseDecimalInput } from "../../../rules/decimalInput.js";
import { getOrderTitle } from "../../../rules/orders.js";
import { receivingSchema } from "../../../rules/schemas/orders.js";
import { applyOrderAction } from "../../Api/orders.js";
import {
    Card,
    FormChoice,
    FormScreen,
    FormText,
    Row,
} from "../../Components/index.js";
import {
    formatQuantityWithUnit,
    toInputText,
    toOptions,
} from "../../Config/labels.js";
import { useSubmitForm } from "../../Hooks/useSubmitForm.js";

const SHORTFALL_OPTIONS = toOptions({
    lost: "Lost",
    returned: "Returned to the sender",
});

const ReceiveOrderScreen = ({ navigation, route }) => {
    const { order } = route.params;
    const isTransfer = order.kind === "transfer";
    const form = useSubmitForm({
        schema: receivingSchema,
        defaultValues: {
            shortfall: null,
            lines: order.lines.map(({ productId, qtyOrdered }) => ({
                productId,
                qtyReceived: toInputText(qtyOrdered),
                unitCost: "",
            })),
        },
        request: values => applyOrderAction(order.id, "receive", values),
        successMessage: "Received into stock",
        onSuccess: () => navigation.goBack(),
    });
    const isShort = useWatch({
        control: form.control,
        name: "lines",
        compute: lines =>
            lines.some((line, index) =>
                parseDecimalInput(line.qtyReceived)?.lt(
                    order.lines[index].qtyOrdered,
                ),
            ),
    });
    return (
        <FormScreen
            form={form}
            title={`Receive ${getOrderTitle(order)}`}
            submitLabel="Confirm receipt"
            summary={
                isTransfer &&
                isShort && (
                    <FormChoice
                        form={form}
                        name="shortfall"
                        label="The missing goods were"
                        options={SHORTFALL_OPTIONS}
                    />
                )
            }
        >
            {order.lines.map((line, index) => (
                <Card
                    key={line.productId}
                    title={line.name}
                    role="group"
                    aria-label={line.name}
                >
                    <Row alignTop>
                        <FormText
                            form={form}
                            name={`lines.${index}.qtyReceived`}
                            label="Received"
                            kind="decimal"
                            hint={`${formatQuantityWithUnit(line.qtyOrdered, line.unit)} ordered`}
                            grow
                        />
                        {!isTransfer && (
                            <FormText
                                form={form}
                                name={`lines.${index}.unitCost`}
                                label="Unit cost"
                                kind="decimal"
                                placeholder="Unchanged"
                                grow
                            />
                        )}
                    </Row>
                </Card>
            ))}
        </FormScreen>
    );
};

export default ReceiveOrderScreen;
