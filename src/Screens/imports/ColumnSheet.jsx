import { IMPORT_FIELDS } from "../../../rules/imports.js";
import { Button, MenuRow, Sheet } from "../../Components/index.js";

/** Chooses which of the file's columns fills `field`. */
const ColumnSheet = ({ kind, field, preview, onAnswer, onClose }) => {
    const { label, isRequired } = IMPORT_FIELDS[kind][field];
    const chooseColumn = header => {
        onClose();
        onAnswer({ columns: { [field]: header } });
    };
    return (
        <Sheet
            title={`${label} column`}
            onClose={onClose}
            footer={
                !isRequired && (
                    <Button
                        label="Leave it out"
                        variant="outline"
                        onPress={() => chooseColumn(null)}
                    />
                )
            }
        >
            {preview.fileColumns.map(({ header, example }) => {
                const isChosen = header === preview.columns[field];
                return (
                    <MenuRow
                        key={header}
                        icon={isChosen ? "check-circle" : "circle"}
                        tone={isChosen ? "brand" : "muted"}
                        label={header}
                        details={example || "Empty"}
                        value={isChosen && "Chosen"}
                        onPress={() => chooseColumn(header)}
                    />
                );
            })}
        </Sheet>
    );
};

export default ColumnSheet;
