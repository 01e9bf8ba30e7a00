import Sheet from "./Sheet.jsx";
import SubmitButton from "./SubmitButton.jsx";

const FormSheet = ({
    form,
    submitLabel,
    submitVariant,
    secondaryAction,
    ...props
}) => (
    <Sheet
        {...props}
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
