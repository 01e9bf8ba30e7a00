import { formatCount } from "../../../rules/format.js";
import { signOut } from "../../Api/auth.js";
import { RequestButton } from "../../Components/index.js";
import { useQueueEntries } from "../../Hooks/useCatalogue.js";
import { isUnsettled } from "../../Offline/queueEntries.js";
import { endSession } from "../../stores/sessionStore.js";

const SignOutButton = () => {
    const unsentCount = useQueueEntries().filter(isUnsettled).length;
    const signOutNow = () => {
        // Offline, the token cannot be revoked; the phone forgets it and it expires.
        signOut().catch(() => {});
        endSession();
    };
    const confirmation = unsentCount > 0 && {
        title: "Sign out with unsent sales?",
        message: `${formatCount(unsentCount, "sale")} will stay on this phone until someone who sells at the branch signs in.`,
        confirmLabel: "Sign out",
    };
    return (
        <RequestButton
            label="Sign out"
            icon="log-out"
            variant="outline"
            request={signOutNow}
            confirmation={confirmation}
        />
    );
};

export default SignOutButton;
