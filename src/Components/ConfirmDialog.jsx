import Button from "./Button.jsx";
import Notice from "./Notice.jsx";
import Row from "./Row.jsx";
import Sheet from "./Sheet.jsx";
import Text from "./Text.jsx";

const ConfirmDialog = ({
    title,
    message,
    confirmLabel,
    isDestructive,
    isBusy,
    error,
    onConfirm,
    onClose,
}) => (
    <Sheet
        isDialog
        title={title}
        onClose={onClose}
        footer={
            <Row>
                <Button
                    label="Go back"
                    variant="outline"
                    onPress={onClose}
                    grow
                />
                <Button
                    label={confirmLabel}
                    variant={isDestructive ? "danger" : "primary"}
                    isBusy={isBusy}
                    onPress={onConfirm}
                    grow
                />
            </Row>
        }
    >
        <Text tone="muted">{message}</Text>
        <Notice message={error?.message} />
    </Sheet>
);

export default ConfirmDialog;
