import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useState } from "react";
import ConfirmDialog from "./ConfirmDialog.jsx";
import Screen from "./Screen.jsx";
import SubmitButton from "./SubmitButton.jsx";

/** A Screen that submits `form` from its foot, and asks before typed text is lost. */
const FormScreen = ({ form, submitLabel, summary, children, ...props }) => {
    const navigation = useNavigation();
    const [blockedAction, setBlockedAction] = useState(null);
    usePreventRemove(form.isDirty, ({ data }) => {
        if (form.isSaved()) {
            navigation.dispatch(data.action);
        } else if (!form.isRunning()) {
            setBlockedAction(data.action);
        }
    });
    return (
        <Screen
            {...props}
            footer={
                <>
                    {summary}
                    <SubmitButton form={form} label={submitLabel} />
                </>
            }
        >
            {children}
            {blockedAction && (
                <ConfirmDialog
                    title="Discard your changes?"
                    message={
                        form.mayBeSaved
                            ? "The server did not answer, so this may have been saved. Check before you enter it again."
                            : "What you entered has not been saved."
                    }
                    confirmLabel="Discard"
                    isDestructive
                    onConfirm={() => navigation.dispatch(blockedAction)}
                    onClose={() => setBlockedAction(null)}
                />
            )}
        </Screen>
    );
};

export default FormScreen;
