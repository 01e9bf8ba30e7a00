import { managerAuthorizationSchema } from "../../../rules/schemas/auth.js";
import { approveRequest } from "../../Api/approvals.js";
import { FormSheet, ValueRow } from "../../Components/index.js";
import { useSession } from "../../Hooks/useSession.js";
import { useSubmitForm } from "../../Hooks/useSubmitForm.js";
import ManagerFields from "./ManagerFields.jsx";

const ApproveSheet = ({ sale, onClose }) => {
    const { formatMoney } = useSession();
    const { id, amountOver, exceedsDiscountCap } = sale.approval;
    const form = useSubmitForm({
        schema: managerAuthorizationSchema,
        request: values => approveRequest(id, values),
        onSuccess: onClose,
    });
    return (
        <FormSheet
            form={form}
            title="Approve this sale"
            submitLabel="Approve"
            onClose={onClose}
        >
            {Number(amountOver) > 0 && (
                <ValueRow
                    label="Over the credit limit"
                    value={formatMoney(amountOver)}
                />
            )}
            {exceedsDiscountCap && (
                <ValueRow
                    label="Discounts"
                    value={formatMoney(sale.discountTotal)}
                />
            )}
            <ManagerFields form={form} permission="approvals.decide" />
        </FormSheet>
    );
};

export default ApproveSheet;
