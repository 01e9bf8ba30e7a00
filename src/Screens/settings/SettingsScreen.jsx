import { ROLE_LABELS } from "../../../rules/permissions.js";
import { requestDeletion } from "../../Api/organization.js";
import {
    Card,
    ListRow,
    MenuRow,
    RequestButton,
    Screen,
    ValueRow,
} from "../../Components/index.js";
import { useRuntime } from "../../Config/runtimeContext.js";
import { useSession } from "../../Hooks/useSession.js";
import SignOutButton from "../auth/SignOutButton.jsx";

const DELETION_CONFIRMATION = {
    title: "Request data deletion?",
    message:
        "Your administrator will be asked to erase your name, email and sign-in. The shop's books keep their amounts.",
    confirmLabel: "Request",
    isDestructive: true,
};

const SettingsScreen = ({ navigation }) => {
    const { appVersion } = useRuntime();
    const { user, organization, branch, serverUrl, hasPermission } =
        useSession();
    return (
        <Screen title="Settings" footer={<SignOutButton />}>
            <ListRow
                icon="user"
                title={user.name}
                details={user.email}
                badge={{ label: ROLE_LABELS[user.role] }}
            />
            <Card>
                <MenuRow
                    icon="map-pin"
                    label="Active branch"
                    details={branch.name}
                    onPress={() => navigation.navigate("BranchPicker")}
                />
                <MenuRow
                    icon="key"
                    label="Change password"
                    onPress={() => navigation.navigate("ChangePassword")}
                />
                {hasPermission("organization.manage") && (
                    <>
                        <MenuRow
                            icon="home"
                            label="Organization"
                            details={organization.name}
                            onPress={() => navigation.navigate("Organization")}
                        />
                        <MenuRow
                            icon="user-x"
                            label="Deletion requests"
                            onPress={() =>
                                navigation.navigate("DeletionRequests")
                            }
                        />
                    </>
                )}
            </Card>
            <Card title="About">
                <ValueRow label="App version" value={appVersion} />
                <ValueRow label="Server" value={serverUrl} />
            </Card>
            <RequestButton
                label="Request data deletion"
                variant="dangerOutline"
                request={requestDeletion}
                confirmation={DELETION_CONFIRMATION}
                successMessage="Your request was sent"
            />
        </Screen>
    );
};

export default SettingsScreen;
