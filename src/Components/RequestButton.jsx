import { useState } from "react";
import { useAction } from "../Hooks/useAction.js";
import Button from "./Button.jsx";
import ConfirmDialog from "./ConfirmDialog.jsx";

/** A button that runs `request`, after a ConfirmDialog if `confirmation` gives its props. */
const RequestButton = ({
    request,
    successMessage,
    onSuccess,
    confirmation,
    ...buttonProps
}) => {
    const [isConfirming, setIsConfirming] = useState(false);
    const action = useAction(request, {
        successMessage,
        showsErrorInline: Boolean(confirmation),
        onSuccess: result => {
            setIsConfirming(false);
            onSuccess?.(result);
        },
    });
    const openDialog = () => {
        action.clearError();
        setIsConfirming(true);
    };
    return (
        <>
            <Button
                {...buttonProps}
                isBusy={action.isPending}
                onPress={confirmation ? openDialog : action.run}
            />
            {isConfirming && (
                <ConfirmDialog
                    {...confirmation}
                    isBusy={action.isPending}
                    error={action.error}
                    onConfirm={action.run}
                    onClose={() => setIsConfirming(false)}
                />
            )}
        </>
    );
};

export default RequestButton;
