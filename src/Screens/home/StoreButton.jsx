import { Linking } from "react-native";
import { Button } from "../../Components/index.js";
import { useAction } from "../../Hooks/useAction.js";
import { useSession } from "../../Hooks/useSession.js";

const StoreButton = ({ variant }) => {
    const { storeUrl } = useSession().appConfig;
    const openStore = useAction(() => Linking.openURL(storeUrl), {
        isReadOnly: true,
    });
    return storeUrl ? (
        <Button
            label="Get the update"
            icon="download"
            variant={variant}
            onPress={openStore.run}
        />
    ) : null;
};

export default StoreButton;
