import { isConnectionError } from "../Api/client.js";
import StateMessage from "./StateMessage.jsx";

const ErrorState = ({ error, onRetry }) => {
    const action = { label: "Try again", onPress: onRetry };
    return isConnectionError(error) ? (
        <StateMessage
            icon="wifi-off"
            tone="warning"
            title={error.message}
            message="This will load when the phone reaches the server again."
            action={action}
        />
    ) : (
        <StateMessage
            icon="alert-circle"
            tone="danger"
            title="Could not load this"
            message={error.message}
            action={action}
        />
    );
};

export default ErrorState;
