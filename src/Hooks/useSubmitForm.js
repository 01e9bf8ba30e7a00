import { yupResolver } from "@hookform/resolvers/yup";
import { useRef, useState } from "react";
import { useForm } from "react-hook-form";
import { v4 as createUuid } from "uuid";
import { useAction } from "./useAction.js";

/**
 * A form checked by `schema` whose values go to `request`; other options go to useAction.
 * The values carry one `id` for the form's lifetime, so a retry never creates a second record.
 */
export const useSubmitForm = ({
    schema,
    defaultValues,
    request,
    ...actionOptions
}) => {
    const [id] = useState(() => createUuid());
    const isSaved = useRef(false);
    const form = useForm({ resolver: yupResolver(schema), defaultValues });
    const action = useAction(
        async values => {
            const result = await request({ id, ...values });
            isSaved.current = true;
            return result;
        },
        { ...actionOptions, showsErrorInline: true },
    );
    const submitWith = extraValues =>
        form.handleSubmit(values =>
            action.run({ ...values, ...extraValues }),
        )();
    const { dirtyFields, isDirty } = form.formState;
    // An edit sends only what was touched, so it cannot undo a colleague's change to another field.
    const pickChanges = values =>
        Object.fromEntries(
            Object.entries(values).filter(
                ([name]) => name === "id" || dirtyFields[name],
            ),
        );
    return {
        ...form,
        ...action,
        isDirty,
        pickChanges,
        isSaved: () => isSaved.current,
        submit: () => submitWith({}),
        submitWith,
    };
};
