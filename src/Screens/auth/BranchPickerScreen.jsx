import { createConnectionError } from "../../Api/client.js";
import { Icon, ListRow, Screen, StateMessage } from "../../Components/index.js";
import { useSession } from "../../Hooks/useSession.js";
import { isOnline } from "../../stores/connectionStore.js";
import { updateSession } from "../../stores/sessionStore.js";
import { showErrorToast } from "../../stores/toastStore.js";
import SignOutButton from "./SignOutButton.jsx";

const BranchPickerScreen = ({ navigation }) => {
    const { workBranches, activeBranchId } = useSession();
    const selectBranch = branchId => {
        if (branchId === activeBranchId) {
            navigation.goBack();
        } else if (isOnline()) {
            updateSession({ activeBranchId: branchId });
        } else {
            showErrorToast(createConnectionError().message);
        }
    };
    return (
        <Screen
            title="Choose a branch"
            footer={activeBranchId ? null : <SignOutButton />}
        >
            {workBranches.map(({ id, name }) => (
                <ListRow
                    key={id}
                    icon="map-pin"
                    title={name}
                    badge={id === activeBranchId && { label: "Active" }}
                    onPress={() => selectBranch(id)}
                >
                    <Icon name="chevron-right" tone="muted" />
                </ListRow>
            ))}
            {workBranches.length === 0 && (
                <StateMessage
                    icon="map-pin"
                    title="No branch yet"
                    message="Ask your administrator to add you to an active branch."
                />
            )}
        </Screen>
    );
};

export default BranchPickerScreen;
