import { useController } from "react-hook-form";
import { toDay } from "../Config/dates.js";
import { useRuntime } from "../Config/runtimeContext.js";
import Field from "./Field.jsx";

/** The platform's date picker. `convertDay` turns the chosen `YYYY-MM-DD` into the field's value. */
const FormDay = ({ form, name, label, convertDay = toDay }) => {
    const { DayPicker } = useRuntime();
    const { field, fieldState } = useController({
        control: form.control,
        name,
    });
    return (
        <Field label={label} error={fieldState.error?.message} grow>
            <DayPicker
                label={label}
                day={toDay(field.value)}
                onChange={day => field.onChange(convertDay(day))}
            />
        </Field>
    );
};

export default FormDay;
