import { useState } from "react";
import { parseDecimalInput } from "../../../rules/decimalInput.js";
import { getMaximum, getMinimum, sumDecimals } from "../../../rules/money.js";
import {
    IMMEDIATE_PAYMENT_METHODS,
    PAYMENT_METHODS,
} from "../../../rules/payments.js";
import {
    calculateRefundShare,
    getReturnableQuantity,
    splitRefund,
} from "../../../rules/refunds.js";
import { returnFormSchema } from "../../../rules/schemas/sales.js";
import { createReturn } from "../../Api/sales.js";
import { listShifts } from "../../Api/shifts.js";
import {
    Card,
    ChipGroup,
    Field,
    FormChoice,
    FormScreen,
    FormText,
    Notice,
    ValueRow,
} from "../../Components/index.js";
import {
    formatQuantityWithUnit,
    toMethodOptions,
} from "../../Config/labels.js";
import { useServerList } from "../../Hooks/useServerData.js";
import { useSession } from "../../Hooks/useSession.js";
import { useSubmitForm } from "../../Hooks/useSubmitForm.js";
import ManagerFields from "./ManagerFields.jsx";

const RESTOCK_OPTIONS = [
    { value: true, label: "Back to stock" },
    { value: false, label: "Write off" },
];

const previewRefunds = (sale, lines, values) => {
    const amounts = lines.map((line, index) => {
        const qty = getMaximum(
            parseDecimalInput(values.lines[index].qty) ?? 0,
            0,
        );
        return calculateRefundShare(
            line.total,
            line,
            getMinimum(qty, getReturnableQuantity(line)),
        );
    });
    return splitRefund(sale, sumDecimals(amounts), values.method);
};

const ReturnScreen = ({ navigation, route }) => {
    const { sale } = route.params;
    const { user, formatMoney } = useSession();
    const lines = sale.lines.filter(line => getReturnableQuantity(line).gt(0));
    const { data: shifts } = useServerList({
        name: "shifts",
        request: listShifts,
        params: { branchId: sale.branchId, status: "open" },
        topics: ["shifts"],
    });
    const [chosenShiftId, setShiftId] = useState(null);
    const shiftId =
        chosenShiftId ??
        (shifts?.find(shift => shift.userId === user.id) ?? shifts?.[0])?.id;

    const form = useSubmitForm({
        schema: returnFormSchema,
        defaultValues: {
            reason: "",
            method: sale.payments[0]?.method ?? "cash",
            lines: lines.map(line => ({
                lineId: line.id,
                qty: "",
                restock: true,
            })),
        },
        request: input =>
            createReturn(sale.id, {
                ...input,
                shiftId,
                lines: input.lines.filter(({ qty }) => Number(qty) > 0),
            }),
        successMessage: "Return recorded",
        onSuccess: () => navigation.goBack(),
    });
    const values = form.watch();

    const summary = previewRefunds(sale, lines, values).map(
        ({ method, amount }) => (
            <ValueRow
                key={method}
                label={
                    method === "account"
                        ? "Back to the account"
                        : `Refund by ${method}`
                }
                value={formatMoney(amount)}
                isTotal
            />
        ),
    );
    return (
        <FormScreen
            form={form}
            title="Return products"
            submitLabel="Confirm return"
            summary={summary}
        >
            {shifts?.length === 0 && (
                <Notice
                    tone="warning"
                    message="A refund comes out of an open shift. Open one at this sale's branch first."
                />
            )}
            {lines.map((line, index) => (
                <Card key={line.id}>
                    <FormText
                        form={form}
                        name={`lines.${index}.qty`}
                        label={line.name}
                        kind="decimal"
                        placeholder="0"
                        hint={`Up to ${formatQuantityWithUnit(getReturnableQuantity(line), line.unit)}`}
                    />
                    {values.lines[index].qty !== "" && (
                        <FormChoice
                            form={form}
                            name={`lines.${index}.restock`}
                            label="The goods"
                            options={RESTOCK_OPTIONS}
                        />
                    )}
                </Card>
            ))}
            <Card>
                <FormChoice
                    form={form}
                    name="method"
                    label="Refund by"
                    options={toMethodOptions(
                        sale.customerId
                            ? PAYMENT_METHODS
                            : IMMEDIATE_PAYMENT_METHODS,
                    )}
                />
                {shifts?.some(shift => shift.userId !== user.id) && (
                    <Field label="From the shift of">
                        <ChipGroup
                            label="From the shift of"
                            options={shifts.map(({ id, userName }) => ({
                                value: id,
                                label: userName,
                            }))}
                            value={shiftId}
                            onChange={setShiftId}
                        />
                    </Field>
                )}
                <FormText form={form} name="reason" label="Reason" />
                <ManagerFields form={form} permission="sales.reverse" />
            </Card>
        </FormScreen>
    );
};

export default ReturnScreen;
