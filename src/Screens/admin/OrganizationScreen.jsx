import { organizationSchema } from "../../../rules/schemas/organization.js";
import { updateOrganization } from "../../Api/organization.js";
import { Card, FormScreen, FormText } from "../../Components/index.js";
import { useSession } from "../../Hooks/useSession.js";
import { useSubmitForm } from "../../Hooks/useSubmitForm.js";

const OrganizationScreen = ({ navigation }) => {
    const { name, currency, timeZone } = useSession().organization;
    const form = useSubmitForm({
        schema: organizationSchema,
        defaultValues: { name, currency, timeZone },
        request: updateOrganization,
        successMessage: "Organization saved",
        onSuccess: () => navigation.goBack(),
    });
    return (
        <FormScreen
            form={form}
            title="Organization"
            submitLabel="Save organization"
        >
            <Card>
                <FormText
                    form={form}
                    name="name"
                    label="Name"
                    hint="Printed on receipts and delivery notes."
                />
                <FormText
                    form={form}
                    name="currency"
                    label="Currency"
                    kind="code"
                    autoCapitalize="characters"
                    hint="Such as USD or MXN. Changing it converts no amounts."
                />
                <FormText
                    form={form}
                    name="timeZone"
                    label="Time zone"
                    kind="code"
                    hint="Such as America/Mexico_City. Past sales keep their day."
                />
            </Card>
        </FormScreen>
    );
};

export default OrganizationScreen;
