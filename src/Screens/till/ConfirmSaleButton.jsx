import { useEffect, useState } from "react";
import { Button, Notice } from "../../Components/index.js";
import { useAction } from "../../Hooks/useAction.js";

// Most sales end sooner, and drawing a spinner for them would only delay them.
const SPINNER_DELAY_MS = 200;

const ConfirmSaleButton = ({ payment: { review, submitSale } }) => {
    const confirmation = useAction(submitSale, {
        showsErrorInline: true,
        isReadOnly: true,
    });
    const { isPending } = confirmation;
    const [isSlow, setIsSlow] = useState(false);
    useEffect(() => {
        const timer = setTimeout(
            () => setIsSlow(isPending),
            isPending ? SPINNER_DELAY_MS : 0,
        );
        return () => clearTimeout(timer);
    }, [isPending]);
    return (
        <>
            <Notice message={confirmation.error?.message} />
            <Button
                label={
                    review.needsApproval ? "Ask for approval" : "Confirm sale"
                }
                icon="check"
                disabled={Boolean(review.error)}
                isBusy={isPending && isSlow}
                onPress={confirmation.run}
            />
        </>
    );
};

export default ConfirmSaleButton;
