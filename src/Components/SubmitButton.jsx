import Button from "./Button.jsx";
import Notice from "./Notice.jsx";

/** Submits a useSubmitForm form, with the server's refusal above it. */
const SubmitButton = ({ form, ...buttonProps }) => (
    <>
        <Notice message={form.error?.message} />
        <Button
            {...buttonProps}
            isBusy={form.isPending}
            onPress={form.submit}
        />
    </>
);

export default SubmitButton;
