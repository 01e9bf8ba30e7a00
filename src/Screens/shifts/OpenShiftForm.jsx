import { openShiftSchema } from "../../../rules/schemas/shifts.js";
import { openShift } from "../../Api/shifts.js";
import {
    Card,
    FormScreen,
    FormText,
    StateMessage,
} from "../../Components/index.js";
import { useSession } from "../../Hooks/useSession.js";
import { useSubmitForm } from "../../Hooks/useSubmitForm.js";
import { setOpenShift } from "../../stores/sessionStore.js";

const OpenShiftForm = ({ title, prompt, actions }) => {
    const { activeBranchId: branchId, installationId } = useSession();
    const form = useSubmitForm({
        schema: openShiftSchema,
        defaultValues: { branchId, installationId, openingFloat: "" },
        request: openShift,
        onSuccess: shift => setOpenShift(branchId, shift),
    });
    return (
        <FormScreen
            form={form}
            title={title}
            actions={actions}
            submitLabel="Open shift"
        >
            <Card>
                <StateMessage
                    icon="briefcase"
                    title={prompt}
                    message="Count the cash in the drawer, and enter it as the opening float."
                />
                <FormText
                    form={form}
                    name="openingFloat"
                    label="Opening float"
                    kind="decimal"
                    autoFocus
                    isLast
                />
            </Card>
        </FormScreen>
    );
};

export default OpenShiftForm;
