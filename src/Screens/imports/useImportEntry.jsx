import { useNavigation } from "@react-navigation/native";
import { Button } from "../../Components/index.js";
import { useSession } from "../../Hooks/useSession.js";
import { IMPORT_KINDS } from "./importKinds.js";

/** A list's ways into the import: a title bar action and a button for its empty state, if the role may import. */
export const useImportEntry = kind => {
    const navigation = useNavigation();
    const { hasPermission } = useSession();
    if (!hasPermission("data.import")) {
        return {};
    }
    const openImport = () => navigation.navigate("Import", { kind });
    return {
        importAction: {
            icon: "upload",
            label: IMPORT_KINDS[kind].title,
            onPress: openImport,
        },
        importButton: (
            <Button
                label="Import a spreadsheet"
                icon="upload"
                variant="link"
                onPress={openImport}
            />
        ),
    };
};
