import { useState } from "react";
import { IMPORT_FIELDS } from "../../../rules/imports.js";
import { Button, Card, MenuRow } from "../../Components/index.js";
import ColumnSheet from "./ColumnSheet.jsx";

const ColumnsCard = ({ kind, preview, disabled, onAnswer }) => {
    const [editedField, setEditedField] = useState(null);
    // A file whose name column is not recognised usually needs its other columns matched too.
    const [isExpanded, setIsExpanded] = useState(!preview.columns.name);
    const { columns } = preview;
    const fields = Object.entries(IMPORT_FIELDS[kind]);
    const shownFields = fields.filter(
        ([field, { isRequired }]) => isExpanded || isRequired || columns[field],
    );
    return (
        <Card title="Columns">
            {shownFields.map(([field, { label }]) => (
                <MenuRow
                    key={field}
                    icon={columns[field] ? "check-circle" : "circle"}
                    tone={columns[field] ? "success" : "muted"}
                    label={label}
                    details={
                        columns[field]
                            ? `From “${columns[field]}”`
                            : "No column"
                    }
                    onPress={() => disabled || setEditedField(field)}
                />
            ))}
            {shownFields.length < fields.length && (
                <Button
                    label="Match more columns"
                    icon="plus"
                    variant="link"
                    onPress={() => setIsExpanded(true)}
                />
            )}
            {editedField && (
                <ColumnSheet
                    kind={kind}
                    field={editedField}
                    preview={preview}
                    onAnswer={onAnswer}
                    onClose={() => setEditedField(null)}
                />
            )}
        </Card>
    );
};

export default ColumnsCard;
