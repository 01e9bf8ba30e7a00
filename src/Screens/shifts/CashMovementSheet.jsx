import { cashMovementSchema } from "../../../rules/schemas/shifts.js";
import { createCashMovement } from "../../Api/shifts.js";
import { FormSheet, FormText } from "../../Components/index.js";
import { useSubmitForm } from "../../Hooks/useSubmitForm.js";

const CashMovementSheet = ({ shiftId, type, title, onClose }) => {
    const form = useSubmitForm({
        schema: cashMovementSchema,
        defaultValues: { type, amount: "", reason: "" },
        request: movement => createCashMovement(shiftId, movement),
        onSuccess: onClose,
    });
    return (
        <FormSheet
            form={form}
            focusField="amount"
            title={title}
            submitLabel="Record"
            onClose={onClose}
        >
            <FormText form={form} name="amount" label="Amount" kind="decimal" />
            <FormText form={form} name="reason" label="Reason" isLast />
        </FormSheet>
    );
};

export default CashMovementSheet;
