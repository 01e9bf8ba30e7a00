import { useNavigation } from "@react-navigation/native";
import RequestButton from "./RequestButton.jsx";

/** On an edit form: Delete where the record allows it, otherwise Archive; Restore once archived. */
const RetireButton = ({
    record,
    noun,
    canDelete,
    updateRecord,
    deleteRecord,
}) => {
    const navigation = useNavigation();
    const setArchived = archived => updateRecord({ id: record.id, archived });
    return (
        <>
            {record.archived && (
                <RequestButton
                    label={`Restore ${noun}`}
                    variant="outline"
                    request={() => setArchived(false)}
                    onSuccess={() => navigation.goBack()}
                />
            )}
            {!record.archived && !canDelete && (
                <RequestButton
                    label={`Archive ${noun}`}
                    variant="dangerOutline"
                    request={() => setArchived(true)}
                    confirmation={{
                        title: `Archive ${record.name}?`,
                        message: `The ${noun} leaves the till and keeps its history. You can restore it later.`,
                        confirmLabel: "Archive",
                    }}
                    onSuccess={() => navigation.goBack()}
                />
            )}
            {canDelete && (
                <RequestButton
                    label={`Delete ${noun}`}
                    variant="dangerOutline"
                    request={() => deleteRecord(record.id)}
                    confirmation={{
                        title: `Delete ${record.name}?`,
                        message: "This cannot be undone.",
                        confirmLabel: "Delete",
                        isDestructive: true,
                    }}
                    // Leaves the form and the deleted record's detail screen under it.
                    onSuccess={() => navigation.pop(2)}
                />
            )}
        </>
    );
};

export default RetireButton;
