import { passwordChangeSchema } from "../../../rules/schemas/auth.js";
import { changePassword } from "../../Api/auth.js";
import { Card, FormScreen, FormText } from "../../Components/index.js";
import { useSubmitForm } from "../../Hooks/useSubmitForm.js";

const ChangePasswordScreen = ({ navigation }) => {
    const form = useSubmitForm({
        schema: passwordChangeSchema,
        defaultValues: { currentPassword: "", password: "" },
        request: changePassword,
        successMessage: "Password changed",
        onSuccess: () => navigation.goBack(),
    });
    return (
        <FormScreen
            form={form}
            title="Change password"
            submitLabel="Save password"
        >
            <Card>
                <FormText
                    form={form}
                    name="currentPassword"
                    label="Current password"
                    kind="password"
                    autoComplete="current-password"
                />
                <FormText
                    form={form}
                    name="password"
                    label="New password"
                    kind="password"
                    autoComplete="new-password"
                    hint="Your other phones will be signed out."
                    isLast
                />
            </Card>
        </FormScreen>
    );
};

export default ChangePasswordScreen;
