import Button from "./Button.jsx";
import Notice from "./Notice.jsx";
import Text from "./Text.jsx";

/** Submits a useSubmitForm form, with the server's refusal above it. */
const SubmitButton = ({ form, ...buttonProps }) => (
    <>
        <Notice message={form.error?.message}>
            {form.mayBeSaved && !form.isSaved() && (
                <Text variant="caption" tone="danger">
                    Try again from here: it will not be saved twice.
                </Text>
            )}
        </Notice>
        <Button
            {...buttonProps}
            isBusy={form.isPending}
            onPress={form.submit}
        />
    </>
);

export default SubmitButton;
