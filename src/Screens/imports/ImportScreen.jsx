import { Button, Screen, StateMessage, Text } from "../../Components/index.js";
import ImportFooter from "./ImportFooter.jsx";
import { IMPORT_KINDS } from "./importKinds.js";
import ImportPreview from "./ImportPreview.jsx";
import ImportResult from "./ImportResult.jsx";
import { useImport } from "./useImport.js";

const ImportScreen = ({ navigation, route }) => {
    const { kind } = route.params;
    const { title, introduction } = IMPORT_KINDS[kind];
    const importer = useImport(kind);

    if (importer.result) {
        // The key resets the scroll position that the preview left.
        return (
            <Screen
                key="result"
                title={title}
                footer={<Button label="Done" onPress={navigation.goBack} />}
            >
                <ImportResult kind={kind} report={importer.result} />
            </Screen>
        );
    }
    if (importer.file) {
        return (
            <Screen
                title={title}
                footer={<ImportFooter kind={kind} importer={importer} />}
            >
                <ImportPreview kind={kind} importer={importer} />
            </Screen>
        );
    }
    return (
        <Screen
            title={title}
            footer={
                <Button
                    label="Choose a file"
                    icon="upload"
                    onPress={importer.pickFile}
                />
            }
        >
            <StateMessage
                icon="file-text"
                title="Start from your spreadsheet"
                message={introduction}
            >
                <Text variant="caption" tone="muted" align="center">
                    CSV or Excel (.xlsx). You see a preview before anything is
                    saved.
                </Text>
            </StateMessage>
        </Screen>
    );
};

export default ImportScreen;
