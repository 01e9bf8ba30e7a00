import { yupResolver } from "@hookform/resolvers/yup";
import { useRef, useState } from "react";
import { useForm } from "react-hook-form";
import { v4 as createUuid } from "uuid";
import { RuleError } from "../../rules/errors.js";
import { isConnectionError, isNewlyCreated } from "../Api/client.js";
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
    // The values of an attempt that may have been saved although no answer came.
    const unansweredJson = useRef(null);

    const saveValues = async values => {
        const json = JSON.stringify(values);
        const result = await Promise.resolve(request({ id, ...values })).catch(
            error => {
                if (isConnectionError(error) || error.status >= 500) {
                    unansweredJson.current ??= json;
                }
                throw error;
            },
        );
        const isEditedRetry =
            unansweredJson.current && unansweredJson.current !== json;
        isSaved.current = true;
        if (isEditedRetry && result?.id === id && !isNewlyCreated(result)) {
            throw new RuleError(
                "already_saved",
                "Your first try had been saved, without your later changes. Go back and check it.",
            );
        }
        return result;
    };
    const action = useAction(saveValues, {
        ...actionOptions,
        showsErrorInline: true,
    });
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
        mayBeSaved:
            Boolean(unansweredJson.current) && !actionOptions.isReadOnly,
        submit: () => submitWith({}),
        submitWith,
    };
};
