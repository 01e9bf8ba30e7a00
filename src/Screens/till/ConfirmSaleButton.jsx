import { useState } from "react";
import { Button, Notice } from "../../Components/index.js";

// Most sales end sooner, and drawing a spinner for them would only delay them.
const SPINNER_DELAY_MS = 200;

const ConfirmSaleButton = ({
    payment: { review, submitSale, isSubmitting },
}) => {
    const [error, setError] = useState(null);
    const [isSlow, setIsSlow] = useState(false);

    const confirmSale = () => {
        if (isSubmitting()) {
            return;
        }
        setError(null);
        const timer = setTimeout(() => setIsSlow(true), SPINNER_DELAY_MS);
        submitSale()
            .catch(setError)
            .finally(() => {
                clearTimeout(timer);
                setIsSlow(false);
            });
    };

    return (
        <>
            <Notice message={error?.message} />
            <Button
                label={
                    review.needsApproval ? "Ask for approval" : "Confirm sale"
                }
                icon="check"
                disabled={Boolean(review.error)}
                isBusy={isSlow}
                onPress={confirmSale}
            />
        </>
    );
};

export default ConfirmSaleButton;
