import { useController } from "react-hook-form";
import { useRuntime } from "../Config/runtimeContext.js";
import Field from "./Field.jsx";

/** The platform's date picker, bound to a `YYYY-MM-DD` field. */
const FormDay = ({ form, name, label }) => {
    const { DayPicker } = useRuntime();
    const { field, fieldState } = useController({
        control: form.control,
        name,
    });
    return (
        <Field label={label} error={fieldState.error?.message} grow>
            <DayPicker
                label={label}
                day={field.value}
                onChange={field.onChange}
            />
        </Field>
    );
};

export default FormDay;
