import { createServerAddressSchema } from "../../../rules/schemas/serverAddress.js";
import { FormSheet, FormText } from "../../Components/index.js";
import { useRuntime } from "../../Config/runtimeContext.js";
import { useSession } from "../../Hooks/useSession.js";
import { useSubmitForm } from "../../Hooks/useSubmitForm.js";
import { updateSession } from "../../stores/sessionStore.js";

const ServerAddressSheet = ({ onClose }) => {
    const { server } = useRuntime();
    const { serverUrl } = useSession();
    const form = useSubmitForm({
        schema: createServerAddressSchema(server),
        defaultValues: { serverUrl },
        request: values =>
            updateSession({ serverUrl: values.serverUrl, appConfig: null }),
        onSuccess: onClose,
        isReadOnly: true,
    });
    return (
        <FormSheet
            form={form}
            focusField="serverUrl"
            title="Your shop's server"
            submitLabel="Save address"
            onClose={onClose}
        >
            <FormText
                form={form}
                name="serverUrl"
                label="Server address"
                kind="url"
                hint="Your administrator has this address."

                isLast
            />
        </FormSheet>
    );
};

export default ServerAddressSheet;
