import { useController } from "react-hook-form";
import ChipGroup from "./ChipGroup.jsx";
import Field from "./Field.jsx";

const FormChoice = ({ form, name, label, hint, options }) => {
    const { field, fieldState } = useController({
        control: form.control,
        name,
    });
    return (
        <Field label={label} hint={hint} error={fieldState.error?.message}>
            <ChipGroup
                label={label}
                options={options}
                value={field.value}
                onChange={field.onChange}
            />
        </Field>
    );
};

export default FormChoice;
