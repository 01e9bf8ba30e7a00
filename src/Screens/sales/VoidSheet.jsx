import { voidSchema } from "../../../rules/schemas/sales.js";
import { voidSale } from "../../Api/sales.js";
import { FormSheet, FormText, Text } from "../../Components/index.js";
import { useSubmitForm } from "../../Hooks/useSubmitForm.js";
import ManagerFields from "./ManagerFields.jsx";

const VoidSheet = ({ sale, onClose }) => {
    const form = useSubmitForm({
        schema: voidSchema,
        request: values => voidSale(sale.id, values),
        successMessage: "Sale voided",
        onSuccess: onClose,
    });
    return (
        <FormSheet
            form={form}
            focusField="reason"
            title="Void this sale?"
            submitLabel="Void sale"
            submitVariant="danger"
            onClose={onClose}
        >
            <Text tone="muted">
                The goods go back to stock, and each payment goes back the way
                it came.
            </Text>
            <FormText form={form} name="reason" label="Reason" />
            <ManagerFields form={form} permission="sales.reverse" />
        </FormSheet>
    );
};

export default VoidSheet;
