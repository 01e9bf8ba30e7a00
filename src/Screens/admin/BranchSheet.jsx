import { branchSchema } from "../../../rules/schemas/organization.js";
import { createBranch, updateBranch } from "../../Api/organization.js";
import { FormChoice, FormSheet, FormText } from "../../Components/index.js";
import { useSubmitForm } from "../../Hooks/useSubmitForm.js";

const STATUS_OPTIONS = [
    { value: true, label: "Active" },
    { value: false, label: "Inactive" },
];

const BranchSheet = ({ branch, onClose }) => {
    const form = useSubmitForm({
        schema: branchSchema,
        defaultValues: branch,
        request: values =>
            branch.id
                ? updateBranch(form.pickChanges(values))
                : createBranch(values),
        onSuccess: onClose,
    });
    return (
        <FormSheet
            form={form}
            focusField="name"
            title={branch.id ? "Edit branch" : "New branch"}
            submitLabel="Save branch"
            onClose={onClose}
        >
            <FormText
                form={form}
                name="name"
                label="Name"
                autoCapitalize="words"

                isLast
            />
            {branch.id && (
                <FormChoice
                    form={form}
                    name="active"
                    label="Status"
                    options={STATUS_OPTIONS}
                    hint="An inactive branch stays in reports, but nobody can work there."
                />
            )}
        </FormSheet>
    );
};

export default BranchSheet;
