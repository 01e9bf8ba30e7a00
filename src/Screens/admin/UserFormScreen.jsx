import { ROLE_LABELS } from "../../../rules/permissions.js";
import {
    userEditFormSchema,
    userSchema,
} from "../../../rules/schemas/organization.js";
import { createUser, signOutUser, updateUser } from "../../Api/organization.js";
import {
    Card,
    FormChoice,
    FormScreen,
    FormText,
    RequestButton,
} from "../../Components/index.js";
import { toOptions, toRecordOptions } from "../../Config/labels.js";
import { useSession } from "../../Hooks/useSession.js";
import { useSubmitForm } from "../../Hooks/useSubmitForm.js";

const ROLE_OPTIONS = toOptions(ROLE_LABELS);
const STATUS_OPTIONS = [
    { value: false, label: "Can sign in" },
    { value: true, label: "Disabled" },
];
const ROLE_HINTS = {
    admin: "Everything, at every branch.",
    manager: "Stock, orders, approvals and reports at their branches.",
    cashier: "Sells, runs shifts and takes payments.",
    clerk: "Moves and counts stock, and receives orders.",
    driver: "Sees only their own deliveries.",
};

const UserFormScreen = ({ navigation, route }) => {
    const { user } = route.params;
    const { branches, activeBranchId } = useSession();
    const form = useSubmitForm({
        schema: user ? userEditFormSchema : userSchema,
        defaultValues: {
            name: "",
            email: "",
            password: "",
            role: "cashier",
            branchIds: [activeBranchId],
            ...user,
        },
        request: values =>
            user ? updateUser(form.pickChanges(values)) : createUser(values),
        successMessage: "User saved",
        onSuccess: () => navigation.goBack(),
    });
    return (
        <FormScreen
            form={form}
            title={user ? "Edit user" : "New user"}
            submitLabel="Save user"
        >
            <Card>
                <FormText
                    form={form}
                    name="name"
                    label="Name"
                    autoCapitalize="words"
                />
                <FormText
                    form={form}
                    name="email"
                    label="Email"
                    kind="email"
                    autoComplete="off"
                />
                <FormText
                    form={form}
                    name="password"
                    label={user ? "New password" : "Password"}
                    kind="password"
                    autoComplete="off"
                    hint={user && "Leave empty to keep the current one."}
                />
            </Card>
            <Card>
                <FormChoice
                    form={form}
                    name="role"
                    label="Role"
                    options={ROLE_OPTIONS}
                    hint={ROLE_HINTS[form.watch("role")]}
                />
                <FormChoice
                    form={form}
                    name="branchIds"
                    label="Branches"
                    options={toRecordOptions(branches)}
                />
                {user && (
                    <FormChoice
                        form={form}
                        name="disabled"
                        label="Account"
                        options={STATUS_OPTIONS}
                    />
                )}
            </Card>
            {user && (
                <RequestButton
                    label="Sign out everywhere"
                    variant="outline"
                    request={() => signOutUser(user.id)}
                    successMessage="Signed out on every phone"
                />
            )}
        </FormScreen>
    );
};

export default UserFormScreen;
