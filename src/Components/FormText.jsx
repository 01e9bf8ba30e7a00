import { useController } from "react-hook-form";
import TextField from "./TextField.jsx";

/** A TextField bound to `name` in a useSubmitForm form. With `isLast`, Enter submits. */
const FormText = ({ form, name, isLast, ...props }) => {
    const { field, fieldState } = useController({
        control: form.control,
        name,
    });
    return (
        <TextField
            ref={field.ref}
            value={String(field.value ?? "")}
            onChangeText={field.onChange}
            onBlur={field.onBlur}
            onSubmitEditing={isLast ? form.submit : undefined}
            error={fieldState.error?.message}
            {...props}
        />
    );
};

export default FormText;
