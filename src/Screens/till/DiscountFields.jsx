import { Button, FormChoice, FormText } from "../../Components/index.js";
import { toOptions } from "../../Config/labels.js";

const KIND_OPTIONS = toOptions({ percent: "Percent", fixed: "Amount" });

const DiscountFields = ({ form }) => (
    <>
        <FormChoice
            form={form}
            name="kind"
            label="Discount as"
            options={KIND_OPTIONS}
        />
        <FormText
            form={form}
            name="value"
            label={
                form.watch("kind") === "percent" ? "Percent off" : "Amount off"
            }
            kind="decimal"
            hint="Leave empty for no discount."

            isLast
        />
        {form.error?.code === "manager_required" && (
            <Button
                label="Keep it and ask for approval"
                variant="outline"
                onPress={() => form.submitWith({ requestApproval: true })}
            />
        )}
    </>
);

export default DiscountFields;
