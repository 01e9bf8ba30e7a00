import Sheet from "./Sheet.jsx";
import SubmitButton from "./SubmitButton.jsx";

/** `focusField` is focused once the sheet is shown: in an Android modal, autoFocus raises no keyboard. */
const FormSheet = ({
    form,
    focusField,
    submitLabel,
    submitVariant,
    secondaryAction,
    onClose,
    ...props
}) => (
    <Sheet
        {...props}
        onShow={() => focusField && !form.isDirty && form.setFocus(focusField)}
        onClose={() => form.isRunning() || onClose()}
        hasInput={form.isDirty}
        footer={
            <>
                <SubmitButton
                    form={form}
                    label={submitLabel}
                    variant={submitVariant}
                />
                {secondaryAction}
            </>
        }
    />
);

export default FormSheet;
