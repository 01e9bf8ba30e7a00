import { IMPORT_FIELDS } from "../../../rules/imports.js";
import { Button, Notice, SheetButton } from "../../Components/index.js";
import ColumnSheet from "./ColumnSheet.jsx";

const QuestionNotice = ({ question, kind, preview, disabled, onAnswer }) => {
    const { field, message, options } = question;
    return (
        <Notice tone="warning" message={message}>
            {options.map(({ label, answer }) => (
                <Button
                    key={label}
                    label={label}
                    variant="outline"
                    disabled={disabled}
                    onPress={() => onAnswer(answer)}
                />
            ))}
            {options.length === 0 && (
                <SheetButton
                    label={`Choose the ${IMPORT_FIELDS[kind][field].label.toLowerCase()} column`}
                    variant="outline"
                    disabled={disabled}
                    renderSheet={closeSheet => (
                        <ColumnSheet
                            kind={kind}
                            field={field}
                            preview={preview}
                            onAnswer={onAnswer}
                            onClose={closeSheet}
                        />
                    )}
                />
            )}
        </Notice>
    );
};

export default QuestionNotice;
