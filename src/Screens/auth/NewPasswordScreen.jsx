import { passwordResetSchema } from "../../../rules/schemas/auth.js";
import { resetPassword } from "../../Api/auth.js";
import { Card, FormScreen, FormText, Notice } from "../../Components/index.js";
import { useSubmitForm } from "../../Hooks/useSubmitForm.js";

const NewPasswordScreen = ({ navigation, route }) => {
    const { email } = route.params;
    const form = useSubmitForm({
        schema: passwordResetSchema,
        defaultValues: { email },
        request: resetPassword,
        successMessage: "Password changed. Sign in with it.",
        onSuccess: () => navigation.popToTop(),
        isReadOnly: true,
    });
    return (
        <FormScreen form={form} title="New password" submitLabel="Set password">
            <Notice
                tone="brand"
                message={`If ${email} has an account, a code is on its way. Go back to ask for another.`}
            />
            <Card>
                <FormText
                    form={form}
                    name="code"
                    label="Code"
                    kind="integer"
                    autoComplete="one-time-code"
                />
                <FormText
                    form={form}
                    name="password"
                    label="New password"
                    kind="password"
                    autoComplete="new-password"
                    isLast
                />
            </Card>
        </FormScreen>
    );
};

export default NewPasswordScreen;
