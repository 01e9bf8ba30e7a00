import { isVersionBelow } from "../../../rules/versions.js";
import { IconButton, Notice } from "../../Components/index.js";
import { useRuntime } from "../../Config/runtimeContext.js";
import { useSession } from "../../Hooks/useSession.js";
import { updateSession } from "../../stores/sessionStore.js";
import StoreButton from "./StoreButton.jsx";

const UpdateBanner = () => {
    const { appVersion } = useRuntime();
    const { appConfig, dismissedVersion } = useSession();
    const latestVersion = appConfig?.latestVersion;
    if (
        !isVersionBelow(appVersion, latestVersion) ||
        latestVersion === dismissedVersion
    ) {
        return null;
    }
    return (
        <Notice
            tone="brand"
            message={`Version ${latestVersion} is available.`}
            accessory={
                <IconButton
                    icon="x"
                    label="Dismiss"
                    onPress={() =>
                        updateSession({ dismissedVersion: latestVersion })
                    }
                />
            }
        >
            <StoreButton variant="outline" />
        </Notice>
    );
};

export default UpdateBanner;
