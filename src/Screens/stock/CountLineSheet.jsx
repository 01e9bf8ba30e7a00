import { formatQuantity } from "../../../rules/format.js";
import { countLineSchema } from "../../../rules/schemas/stock.js";
import { deleteCountLine, saveCountLine } from "../../Api/stock.js";
import { FormSheet, FormText, RequestButton } from "../../Components/index.js";
import { useSession } from "../../Hooks/useSession.js";
import { useSubmitForm } from "../../Hooks/useSubmitForm.js";

const CountLineSheet = ({ product, line, onClose }) => {
    const form = useSubmitForm({
        schema: countLineSchema,
        defaultValues: {
            branchId: useSession().activeBranchId,
            productId: product.id,
            countedQty: "",
        },
        request: saveCountLine,
        onSuccess: onClose,
    });
    return (
        <FormSheet
            form={form}
            focusField="countedQty"
            title={product.name}
            submitLabel="Save and go on"
            secondaryAction={
                line && (
                    <RequestButton
                        label="Take out of this count"
                        variant="link"
                        request={() => deleteCountLine(line.id)}
                        onSuccess={onClose}
                    />
                )
            }
            onClose={onClose}
        >
            <FormText
                form={form}
                name="countedQty"
                label="On the shelf now"
                kind="decimal"
                hint={
                    line &&
                    `Replaces the earlier count of ${formatQuantity(line.countedQty)}.`
                }

                isLast
            />
        </FormSheet>
    );
};

export default CountLineSheet;
