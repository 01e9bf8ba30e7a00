import { Screen, StateMessage } from "../../Components/index.js";
import { useRuntime } from "../../Config/runtimeContext.js";
import { useSession } from "../../Hooks/useSession.js";
import SignOutButton from "../auth/SignOutButton.jsx";
import StoreButton from "./StoreButton.jsx";

const UpdateRequiredScreen = () => {
    const { appVersion } = useRuntime();
    const { appConfig } = useSession();
    return (
        <Screen
            title="Update required"
            footer={
                <>
                    <StoreButton />
                    <SignOutButton />
                </>
            }
        >
            <StateMessage
                icon="download"
                title="Update Tillgrove to carry on"
                message={`This phone has version ${appVersion}, and your shop needs ${appConfig.minVersion} or later. Unsent sales are safe and still go out.`}
            />
        </Screen>
    );
};

export default UpdateRequiredScreen;
