import { resetRequestSchema } from "../../../rules/schemas/auth.js";
import { requestResetCode } from "../../Api/auth.js";
import { Card, FormScreen, FormText, Text } from "../../Components/index.js";
import { useSubmitForm } from "../../Hooks/useSubmitForm.js";

const ResetPasswordScreen = ({ navigation, route }) => {
    const form = useSubmitForm({
        schema: resetRequestSchema,
        defaultValues: { email: route.params.email },
        request: requestResetCode,
        onSuccess: () =>
            navigation.navigate("NewPassword", {
                email: form.getValues("email"),
            }),
        isReadOnly: true,
    });
    return (
        <FormScreen
            form={form}
            title="Reset password"
            submitLabel="Email me a code"
        >
            <Card>
                <Text tone="muted">
                    We will email you a code with which to choose a new
                    password.
                </Text>
                <FormText
                    form={form}
                    name="email"
                    label="Email"
                    kind="email"
                    isLast
                />
            </Card>
        </FormScreen>
    );
};

export default ResetPasswordScreen;
